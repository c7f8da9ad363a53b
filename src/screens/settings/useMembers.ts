import type {Member} from '@cratewell/domain';
import type {UseQueryResult} from '@tanstack/react-query';

import {listRecords} from '../../database/records';
import {useLocalQuery} from '../../hooks/useQueries';

/** Every member: the active ones first, then by name. */
export function useMembers(): UseQueryResult<Member[]> {
  return useLocalQuery(['all', 'members'], ['members'], async sql =>
    (await listRecords(sql, 'members')).sort(
      (a, b) => Number(b.active) - Number(a.active) || a.name.localeCompare(b.name),
    ),
  );
}
