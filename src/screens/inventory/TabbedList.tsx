import type {ReactElement, ReactNode} from 'react';

import {DataList} from '../../components/DataList';
import type {EmptyStateProps} from '../../components/EmptyState';
import {ExportMenu} from '../../components/ExportMenu';
import {FilterStrip} from '../../components/FilterStrip';
import type {ListState} from '../../hooks/useLists';
import type {RowDefinition} from './adjustmentRows';

interface TabbedListProps<Item> {
  title: string;
  tabs: ReactNode;
  list: ListState<Item>;
  rows: RowDefinition<Item>;
  empty: EmptyStateProps;
}

/** One tab of a sheet: the tabs, the export menu and the list. */
export function TabbedList<Item>({title, tabs, list, rows, empty}: TabbedListProps<Item>): ReactElement {
  return (
    <>
      <FilterStrip filters={tabs} actions={<ExportMenu list={list} table={{title, columns: rows.exportColumns}} />} />
      <DataList list={list} empty={empty} {...rows.rowProps} />
    </>
  );
}
