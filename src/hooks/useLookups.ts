import {canActInWarehouse, type MemberProfile, type PriceList, type Records, type Warehouse} from '@cratewell/domain';
import type {UseQueryResult} from '@tanstack/react-query';
import {useCallback, useMemo} from 'react';

import {common} from '../constants/strings/common';
import {listCategories} from '../database/catalog';
import {countEntries, type QueueCounts} from '../database/queue';
import {listRecordsByName} from '../database/records';
import {useLocalQuery} from './useQueries';
import {useMember} from './useSessionState';

const NO_ITEMS: never[] = [];

function useNamedRecords<Collection extends 'warehouses' | 'memberProfiles' | 'priceLists'>(
  collection: Collection,
): UseQueryResult<Records[Collection][]> {
  return useLocalQuery(['all', collection], [collection], sql => listRecordsByName(sql, collection));
}

/** Every warehouse by name, inactive ones included. */
export function useWarehouses(): Warehouse[] {
  return useNamedRecords('warehouses').data ?? NO_ITEMS;
}

/** The active warehouses in which the member may act; undefined while they load. */
export function useAssignedWarehouses(): Warehouse[] | undefined {
  const member = useMember();
  const {data: warehouses} = useNamedRecords('warehouses');
  return useMemo(
    () => warehouses?.filter(warehouse => warehouse.active && canActInWarehouse(member, warehouse.id)),
    [warehouses, member],
  );
}

export function useWarehouseName(): (warehouseId: string) => string {
  const warehouses = useWarehouses();
  return useCallback(warehouseId => warehouses.find(({id}) => id === warehouseId)?.name ?? '', [warehouses]);
}

export function useMemberProfiles(): MemberProfile[] {
  return useNamedRecords('memberProfiles').data ?? NO_ITEMS;
}

export function useMemberName(): (userId: string) => string {
  const {data: profiles} = useNamedRecords('memberProfiles');
  return useCallback(
    userId => (profiles ? (profiles.find(({id}) => id === userId)?.name ?? common.unknownMember) : ''),
    [profiles],
  );
}

export function usePriceLists(): PriceList[] {
  return useNamedRecords('priceLists').data ?? NO_ITEMS;
}

export function useCategories(): string[] {
  return useLocalQuery(['categories'], ['products'], listCategories).data ?? NO_ITEMS;
}

export function useQueueCounts(): QueueCounts {
  return useLocalQuery(['queueCounts'], ['queue'], countEntries).data ?? {pendingCount: 0, refusedCount: 0};
}
