import {randomBytes, scrypt, timingSafeEqual} from 'node:crypto';
import {promisify} from 'node:util';

import {
  approveOverrideSchema,
  hasPermission,
  OPERATIONS,
  parseInput,
  RefusalError,
  setOverridePinSchema,
} from '@cratewell/domain';

import {requirePermission} from '../runner/authorization';
import {runBusinessTransaction} from '../runner/businessTransaction';
import {defineCallable} from '../runner/callable';
import {hashOperation} from '../runner/overrides';
import type {UnitOfWork} from '../runner/UnitOfWork';

const MAX_PIN_FAILURES = 5;
const LOCK_DURATION_MS = 15 * 60 * 1000;
const HASH_BYTES = 32;

const deriveKey = promisify<string, string, number, Buffer>(scrypt);

/** Returns the refusal instead of throwing it, so that the failure count is committed. */
async function verifyPin(unit: UnitOfWork, managerId: string, pin: string): Promise<RefusalError | null> {
  const manager = await unit.find('members', managerId);
  const storedPin = await unit.find('overridePins', managerId);
  const invalidPinError = new RefusalError('invalidPin', `The PIN does not match an active manager ${managerId}.`);
  if (!storedPin || !manager?.active || !hasPermission(manager.role, 'override')) {
    return invalidPinError;
  }
  const {lockedUntil, salt, hash} = storedPin;
  if (lockedUntil !== null && lockedUntil > unit.now) {
    return new RefusalError('pinLocked', `The PIN of ${managerId} is locked until ${lockedUntil}.`, {lockedUntil});
  }
  if (timingSafeEqual(await deriveKey(pin, salt, HASH_BYTES), Buffer.from(hash, 'hex'))) {
    unit.update('overridePins', managerId, {failureCount: 0, lockedUntil: null});
    return null;
  }
  const failureCount = storedPin.failureCount + 1;
  const lock = {failureCount: 0, lockedUntil: new Date(Date.parse(unit.now) + LOCK_DURATION_MS).toISOString()};
  unit.update('overridePins', managerId, failureCount < MAX_PIN_FAILURES ? {failureCount} : lock);
  return invalidPinError;
}

export const setOverridePin = defineCallable(setOverridePinSchema, async (caller, {pin}) => {
  const id = caller.userId;
  const salt = randomBytes(16).toString('hex');
  const hash = (await deriveKey(pin, salt, HASH_BYTES)).toString('hex');
  const keys = [
    {collection: 'overridePins', id},
    {collection: 'memberProfiles', id},
  ] as const;
  await runBusinessTransaction(caller, keys, async (unit, member) => {
    requirePermission(member, 'override');
    unit.upsert('overridePins', id, {salt, hash, failureCount: 0, lockedUntil: null});
    unit.update('memberProfiles', id, {hasPin: true});
  });
  return {};
});

export const approveOverride = defineCallable(
  approveOverrideSchema,
  async (caller, {managerId, pin, op, payload, clientOpId}) => {
    const operationHash = hashOperation(op, parseInput(OPERATIONS[op].schema, payload));
    const refusal = await runBusinessTransaction(
      caller,
      [{collection: 'overrideApprovals', id: clientOpId}],
      async (unit, member) => {
        requirePermission(member, OPERATIONS[op].permission);
        const pinRefusal = await verifyPin(unit, managerId, pin);
        if (!pinRefusal) {
          unit.upsert('overrideApprovals', clientOpId, {managerId, userId: member.userId, operationHash});
        }
        return pinRefusal;
      },
    );
    if (refusal) {
      throw refusal;
    }
    return {};
  },
);
