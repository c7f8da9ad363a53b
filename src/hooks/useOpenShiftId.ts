import {findOpenShiftId} from '../database/shifts';
import {useLocalQuery} from './useQueries';
import {useMember, useWarehouseId} from './useSessionState';

/** Returns the `shiftId` for a sale, payment or refund: the member's open shift in the current warehouse, or null. */
export function useOpenShiftId(): string | null {
  const {userId} = useMember();
  const warehouseId = useWarehouseId();
  const {data: shiftId = null} = useLocalQuery(['openShiftId', userId, warehouseId], ['shifts'], sql =>
    findOpenShiftId(sql, userId, warehouseId),
  );
  return shiftId;
}
