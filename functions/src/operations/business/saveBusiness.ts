import {
  BUSINESS_DEFAULTS,
  createValidationError,
  hasPostings,
  mergeFields,
  wouldRescaleAmounts,
  type AuditChange,
  type Business,
} from '@cratewell/domain';
import {union} from 'es-toolkit';

import {requireVersion} from '../../runner/guards';
import type {OperationHandler} from '../../runner/handler';

const LOCKED_FIELDS = ['currency', 'timeZone'] as const;
const AUDITED_FIELDS = [
  ...LOCKED_FIELDS,
  'name',
  'taxId',
  'invoicePrefix',
  'defaultTaxRateBp',
  'maxCashierDiscountBp',
] as const;

function findRateBp({taxRates}: Business, name: string): number | null {
  return taxRates.find(taxRate => taxRate.name === name)?.rateBp ?? null;
}

function listChanges(before: Business, after: Business): AuditChange[] {
  const taxRateNames = union(
    before.taxRates.map(({name}) => name),
    after.taxRates.map(({name}) => name),
  );
  return [
    ...AUDITED_FIELDS.map(field => ({field, before: before[field], after: after[field]})),
    ...taxRateNames.map(name => ({
      field: `taxRates.${name}`,
      before: findRateBp(before, name),
      after: findRateBp(after, name),
    })),
  ];
}

export const saveBusiness: OperationHandler<'saveBusiness'> = {
  async run(context, payload) {
    const {unit} = context;
    const current = unit.business;
    requireVersion(current, payload.version);
    const {name = current.name, currency = current.currency, timeZone = current.timeZone} = payload;
    unit.updateBusiness({
      ...mergeFields(BUSINESS_DEFAULTS, current, payload),
      name,
      currency,
      timeZone,
      version: current.version + 1,
    });

    const changeSeqByCollection = unit.getChangeSeqByCollection();
    const changedLockedField = LOCKED_FIELDS.find(field => unit.business[field] !== current[field]);
    if (changedLockedField && hasPostings({changeSeqByCollection})) {
      throw createValidationError(changedLockedField, 'cannot change once anything is posted');
    }
    if (wouldRescaleAmounts({currency: current.currency, changeSeqByCollection}, currency)) {
      throw createValidationError(
        'currency',
        `must have as many decimals as ${current.currency} once amounts are stored`,
      );
    }
    context.addAuditEvent({
      type: 'settings',
      subjectId: current.id,
      subjectName: name,
      changes: listChanges(current, unit.business),
    });
    return {id: current.id};
  },
};
