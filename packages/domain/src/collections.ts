import {BUSINESS_COLLECTIONS, type BusinessRecords} from './business/records';
import type {CollectionDefinition} from './definitions';
import {INVENTORY_COLLECTIONS, type InventoryRecords} from './inventory/records';
import {hasPermission, type Role} from './permissions';
import {PURCHASING_COLLECTIONS, type PurchasingRecords} from './purchasing/records';
import {SALES_COLLECTIONS, type SalesRecords} from './sales/records';
import {WHOLESALE_COLLECTIONS, type WholesaleRecords} from './wholesale/records';

/** The record type of each collection under `businesses/{businessId}`. */
export interface Records extends BusinessRecords, InventoryRecords, SalesRecords, PurchasingRecords, WholesaleRecords {}
export type CollectionName = keyof Records;

export interface RecordKey {
  collection: CollectionName;
  id: string;
}

export const COLLECTIONS: Record<CollectionName, CollectionDefinition> = {
  ...BUSINESS_COLLECTIONS,
  ...INVENTORY_COLLECTIONS,
  ...SALES_COLLECTIONS,
  ...PURCHASING_COLLECTIONS,
  ...WHOLESALE_COLLECTIONS,
};

export const COLLECTION_NAMES = Object.keys(COLLECTIONS) as CollectionName[];

export function canReadCollection(role: Role, collection: CollectionName): boolean {
  const {reader} = COLLECTIONS[collection];
  return reader !== null && hasPermission(role, reader);
}

export function getSyncedCollections(role: Role): CollectionName[] {
  return COLLECTION_NAMES.filter(collection => COLLECTIONS[collection].sync && canReadCollection(role, collection));
}
