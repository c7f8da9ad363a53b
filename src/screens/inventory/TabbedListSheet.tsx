import type {ReactElement, ReactNode} from 'react';

import {DataList} from '../../components/DataList';
import type {EmptyStateProps} from '../../components/EmptyState';
import {ExportMenu} from '../../components/ExportMenu';
import {Sheet} from '../../components/Sheet';
import type {ListState} from '../../hooks/useLists';
import type {RowDefinition} from './adjustmentRows';

interface TabbedListSheetProps<Item> {
  title: string;
  tabs: ReactNode;
  /** The selected tab's name, which titles the export. */
  tabName: string;
  list: ListState<Item>;
  rows: RowDefinition<Item>;
  empty: EmptyStateProps;
}

/** A sheet of several lists, showing the selected one with its export menu. */
export function TabbedListSheet<Item>({
  title,
  tabs,
  tabName,
  list,
  rows,
  empty,
}: TabbedListSheetProps<Item>): ReactElement {
  return (
    <Sheet
      title={title}
      actions={<ExportMenu variant="header" list={list} table={{title: tabName, columns: rows.exportColumns}} />}>
      {tabs}
      <DataList key={tabName} list={list} empty={empty} {...rows.rowProps} />
    </Sheet>
  );
}
