import {type FieldValue, QUERIES} from '@cratewell/domain';
import type {UseQueryResult} from '@tanstack/react-query';

import {findCurrentShift, findOpenShiftId, listCurrentShifts, type CurrentShift} from '../../database/shifts';
import {type ListState, usePagedList} from '../../hooks/useLists';
import {useSessionQuery} from '../../hooks/useQueries';
import {useMember, useWarehouseId} from '../../hooks/useSessionState';
import {getNextCursor} from '../../sync/remoteReads';

const SHIFT_TOPICS = ['shifts', 'queue'] as const;

export function useShift(shiftId: string): UseQueryResult<CurrentShift | null> {
  return useSessionQuery(['currentShift', shiftId], SHIFT_TOPICS, ({database}) =>
    database.transact(transaction => findCurrentShift(transaction, shiftId)),
  );
}

/** The member's open shift in the current warehouse: null when there is none, and undefined while it loads. */
export function useOpenShift(): CurrentShift | null | undefined {
  const {userId} = useMember();
  const warehouseId = useWarehouseId();
  return useSessionQuery(['openShift', userId, warehouseId], SHIFT_TOPICS, ({database}) =>
    database.transact(async transaction =>
      findCurrentShift(transaction, await findOpenShiftId(transaction, userId, warehouseId)),
    ),
  ).data;
}

/** Lists the cached shifts, latest first. A null `userId` lists every member's. */
export function useShiftList(userId: string | null, isOpenOnly: boolean): ListState<CurrentShift> {
  const query = QUERIES.shifts({where: {userId: userId ?? undefined, status: isOpenOnly ? 'open' : undefined}});
  return usePagedList<CurrentShift, FieldValue[]>(
    ['shiftList', userId, isOpenOnly],
    SHIFT_TOPICS,
    async ({database}, after, limit) => {
      const page = {limit, after: after ?? undefined};
      const shifts = await database.transact(transaction => listCurrentShifts(transaction, query, page));
      return {
        items: shifts.filter(shift => !isOpenOnly || shift.status === 'open'),
        isFromCache: false,
        nextCursor: getNextCursor(query, shifts, limit),
      };
    },
    {keepsPreviousData: true},
  );
}
