import type {Supplier} from '@cratewell/domain';

import {searchRecords} from '../../../database/search';
import {useLocalList, type ListState} from '../../../hooks/useLists';

export function useSupplierSearch(text: string): ListState<Supplier> {
  return useLocalList(['supplierSearch', text], ['suppliers'], (sql, page) =>
    searchRecords(sql, 'suppliers', {text}, page),
  );
}
