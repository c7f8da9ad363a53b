import {randomUUID} from 'node:crypto';

import {
  BUSINESS_DEFAULTS,
  currencySchema,
  emailSchema,
  nameSchema,
  parseInput,
  timeZoneSchema,
  type BaseRecord,
  type Business,
  type CollectionName,
  type RecordFields,
  type Records,
} from '@cratewell/domain';
import {z} from 'zod';

import {getBusinessReference, getDatabase} from '../firebaseAdmin';
import {issueAccount, sendSetPasswordMail} from './accounts';
import {getDefaultName} from './members';

const provisionSchema = z.strictObject({
  name: nameSchema,
  currency: currencySchema,
  timeZone: timeZoneSchema,
  adminEmail: emailSchema,
  adminName: nameSchema.optional(),
  warehouseName: nameSchema.default('Main warehouse'),
});

export interface ProvisionResult {
  businessId: string;
  warehouseId: string;
  userId: string;
}

/** Creates a business with its first warehouse and first admin, who gets the set-password mail. */
export async function provisionBusiness(input: z.input<typeof provisionSchema>): Promise<ProvisionResult> {
  const {
    name,
    currency,
    timeZone,
    adminEmail,
    adminName = getDefaultName(adminEmail),
    warehouseName,
  } = parseInput(provisionSchema, input);
  const businessId = randomUUID();
  const warehouseId = randomUUID();
  const userId = randomUUID();
  await issueAccount({userId, email: adminEmail, businessId, role: 'admin', active: true});

  const now = new Date().toISOString();
  const stamp: Omit<BaseRecord, 'id'> = {
    businessId,
    createdAt: now,
    updatedAt: now,
    updatedBy: userId,
    version: 1,
    changeSeq: 1,
  };
  const business: Business = {
    ...stamp,
    ...BUSINESS_DEFAULTS,
    id: businessId,
    name,
    currency,
    timeZone,
    nextInvoiceNo: 1,
    nextOrderNo: 1,
    nextCreditNoteNo: 1,
    nextPurchaseOrderNo: 1,
    warehouseIds: [warehouseId],
    lowStockCount: 0,
    changeSeqByCollection: {warehouses: 1, members: 1, memberProfiles: 1},
  };
  const businessReference = getBusinessReference(businessId);
  const batch = getDatabase().batch().create(businessReference, business);
  const createRecord = <Collection extends CollectionName>(
    collection: Collection,
    id: string,
    fields: RecordFields<Records[Collection]>,
  ): void => {
    batch.create(businessReference.collection(collection).doc(id), {...stamp, ...fields, id});
  };
  createRecord('warehouses', warehouseId, {name: warehouseName, active: true});
  createRecord('members', userId, {
    userId,
    email: adminEmail,
    name: adminName,
    role: 'admin',
    warehouseIds: [warehouseId],
    active: true,
  });
  createRecord('memberProfiles', userId, {name: adminName, role: 'admin', active: true, hasPin: false});
  await batch.commit();

  await sendSetPasswordMail(adminEmail);
  return {businessId, warehouseId, userId};
}
