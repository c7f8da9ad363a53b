import {
  getCellText,
  listImportFields,
  type ImportColumn,
  type ImportTable,
  type ImportType,
  type Warehouse,
} from '@cratewell/domain';
import {isEqual} from 'es-toolkit';
import {useState, type ReactElement} from 'react';

import {AppText} from '../../components/AppText';
import {Badge, type BadgeProps} from '../../components/Badge';
import {Button} from '../../components/Button';
import type {Choice} from '../../components/Chip';
import {DataList} from '../../components/DataList';
import {FilterStrip} from '../../components/FilterStrip';
import {Icon} from '../../components/Icon';
import {MetaText} from '../../components/MetaText';
import {Notice} from '../../components/Notice';
import {PickerChip, PickerDialog} from '../../components/PickerDialog';
import {ActionBar, Sheet} from '../../components/Sheet';
import {Column} from '../../components/Stack';
import {imports} from '../../constants/strings/imports';
import {toListState} from '../../hooks/useLists';
import {useAssignedWarehouses} from '../../hooks/useLookups';
import {assignColumn, getMappingErrorMessage, type ImportDraft} from './importDraft';
import type {StepProps} from './useImportFlow';

const SAMPLE_COUNT = 3;
const SAMPLED_ROW_COUNT = 100;
const MAX_SAMPLE_LENGTH = 40;

const SEPARATOR_CHOICES = [
  {value: undefined, label: imports.separators.automatic},
  {value: ',', label: imports.separators.comma},
  {value: ';', label: imports.separators.semicolon},
  {value: '\t', label: imports.separators.tab},
  {value: '|', label: imports.separators.bar},
];

interface FileColumn {
  index: number;
  name: string;
  samples: string[];
}

function listFileColumns({headers, rows}: ImportTable): FileColumn[] {
  const sampledRows = rows.slice(0, SAMPLED_ROW_COUNT);
  return headers.map((header, index) => ({
    index,
    name: header || imports.columnName(index + 1),
    samples: sampledRows
      .map(({cells}) => getCellText(cells[index]).slice(0, MAX_SAMPLE_LENGTH).replace(/\s+/g, ' '))
      .filter(Boolean)
      .slice(0, SAMPLE_COUNT),
  }));
}

/** Stock has one choice for each warehouse. */
function listColumnChoices(type: ImportType, warehouses: readonly Warehouse[]): Choice<ImportColumn | null>[] {
  const fieldChoices = listImportFields(type).flatMap(({field, headers: [label]}): Choice<ImportColumn>[] =>
    field === 'openingQty'
      ? warehouses.map(({id, name}) => ({
          value: {field, warehouseId: id},
          label: warehouses.length > 1 ? imports.stockIn(name) : label,
        }))
      : [{value: {field}, label}],
  );
  return [{value: null, label: imports.leftOut}, ...fieldChoices];
}

export function ColumnsStep({header, flow, draft}: StepProps & {draft: ImportDraft}): ReactElement {
  const {source, sheets, table, mapping} = draft;
  const choices = listColumnChoices(table.type, useAssignedWarehouses() ?? []);
  const [editedColumn, setEditedColumn] = useState<FileColumn | null>(null);
  const errorMessage = getMappingErrorMessage(draft);

  const findChoice = ({index}: FileColumn): Choice<ImportColumn | null> | undefined =>
    choices.find(({value}) => isEqual(value, mapping[index]));

  function getBadge(column: FileColumn): BadgeProps {
    const mappedColumn = mapping[column.index];
    if (mappedColumn?.isAmbiguous) {
      const likelyField = listImportFields(table.type).find(({field}) => field === mappedColumn.field);
      return {label: `${likelyField?.headers[0]}?`, tone: 'warning'};
    }
    const choice = findChoice(column);
    return choice
      ? {label: choice.label, tone: choice.value ? 'success' : 'neutral'}
      : {label: imports.chooseWarehouse, tone: 'warning'};
  }

  const chevron = <Icon name="chevron-down" color="primary" />;
  return (
    <Sheet
      {...header}
      footer={
        <ActionBar>
          <Button isFlexible variant="outline" label={imports.otherFile} onPress={() => flow.setStep({name: 'file'})} />
          <Button
            isFlexible
            label={imports.preview}
            isDisabled={errorMessage !== null}
            onPress={() => flow.preview(draft)}
          />
        </ActionBar>
      }>
      <FilterStrip
        search={
          <Column gap="none">
            <AppText weight="medium" numberOfLines={1} ellipsizeMode="middle">
              {imports.fileSummary(source.file.name, table.rows.length)}
            </AppText>
            <AppText size="caption" color="textSecondary">
              {imports.columnsHint}
            </AppText>
          </Column>
        }
        filters={
          sheets[0]?.isDelimited ? (
            <PickerChip
              title={imports.separator}
              choices={SEPARATOR_CHOICES}
              value={source.separator}
              onChange={separator => flow.rereadFile({...source, separator})}
            />
          ) : (
            sheets.length > 1 && (
              <PickerChip
                title={imports.sheet}
                choices={sheets.map(({name}) => ({value: name, label: imports.sheetName(name)}))}
                value={table.sheetName}
                onChange={sheetName => flow.rereadFile({...source, sheetName})}
              />
            )
          )
        }
      />
      {errorMessage !== null && <Notice isBanner tone="warning" message={errorMessage} />}
      <DataList<FileColumn>
        list={toListState(listFileColumns(table))}
        empty={{icon: 'table-column', title: imports.noColumns}}
        getKey={({index}) => String(index)}
        getSummary={column => ({
          title: column.name,
          details: column.samples,
          badge: getBadge(column),
          accessory: chevron,
        })}
        columns={[
          {header: imports.fileColumn, width: 240, weight: 'medium', render: ({name}) => name},
          {header: imports.samples, render: ({samples}) => <MetaText size="body" parts={samples} />},
          {header: imports.importsAs, width: 220, render: column => <Badge {...getBadge(column)} />},
          {header: '', width: 20, render: () => chevron},
        ]}
        onPress={setEditedColumn}
      />
      {editedColumn && (
        <PickerDialog
          title={imports.columnQuestion(editedColumn.name)}
          choices={choices}
          value={findChoice(editedColumn)?.value ?? mapping[editedColumn.index] ?? null}
          onChange={column =>
            flow.setStep({
              name: 'columns',
              draft: {...draft, mapping: assignColumn(mapping, editedColumn.index, column)},
            })
          }
          onClose={() => setEditedColumn(null)}
        />
      )}
    </Sheet>
  );
}
