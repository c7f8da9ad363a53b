import {getCollectionQuery, groupAdjustments, OPEN_ADJUSTMENT_STATUSES} from '@cratewell/domain';

import {queryRecords} from '../database/records';
import {useLocalQuery} from './useQueries';
import {useAccess} from './useSessionState';

/** Returns how many adjustments, counts and flagged operations wait for this member's review. */
export function useReviewCount(): number {
  const {data = 0} = useLocalQuery(
    ['reviewCount'],
    ['stockAdjustments', 'reviewItems'],
    async sql => {
      const adjustments = await queryRecords(sql, {
        ...getCollectionQuery('stockAdjustments'),
        where: {status: OPEN_ADJUSTMENT_STATUSES},
      });
      const reviewItems = await queryRecords(sql, {...getCollectionQuery('reviewItems'), where: {status: 'open'}});
      return groupAdjustments(adjustments).length + reviewItems.length;
    },
    {isEnabled: useAccess()('review')},
  );
  return data;
}
