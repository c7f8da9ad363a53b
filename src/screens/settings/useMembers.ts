import type {Member} from '@cratewell/domain';
import type {UseQueryResult} from '@tanstack/react-query';
import {partition} from 'es-toolkit';

import {listRecordsByName} from '../../database/records';
import {useLocalQuery} from '../../hooks/useQueries';

/** Every member: the active ones first, then by name. */
export function useMembers(): UseQueryResult<Member[]> {
  return useLocalQuery(['all', 'members'], ['members'], async sql =>
    partition(await listRecordsByName(sql, 'members'), ({active}) => active).flat(),
  );
}
