import {OPERATIONS, type Warehouse} from '@cratewell/domain';
import {partition, sumBy} from 'es-toolkit';
import {useState, type ReactElement} from 'react';

import {Badge, type BadgeProps} from '../../components/Badge';
import {DataList} from '../../components/DataList';
import {EditorDialog} from '../../components/EditorDialog';
import {ExportMenu} from '../../components/ExportMenu';
import {SwitchField} from '../../components/fields/SwitchField';
import {TextField} from '../../components/fields/TextField';
import {HeaderAction} from '../../components/Header';
import {Icon} from '../../components/Icon';
import {Sheet} from '../../components/Sheet';
import {TotalsBar} from '../../components/TotalsBar';
import {formatYesOrNo} from '../../constants/strings/common';
import {inventory, warehouses} from '../../constants/strings/inventory';
import {getProductTotals} from '../../database/productStock';
import {listRecordsByName} from '../../database/records';
import type {ExportColumn} from '../../documents/tableExport';
import {useNewId, useSubmitOperation} from '../../hooks/useSubmitOperation';
import {useEditor} from '../../hooks/useEditor';
import {toListState} from '../../hooks/useLists';
import {useLocalQuery} from '../../hooks/useQueries';
import {useFormat} from '../../hooks/useSessionState';

type WarehouseValues = Pick<Warehouse, 'name' | 'active'>;
type ValuedWarehouse = Warehouse & {stockValue: number};

const EXPORT_COLUMNS: ExportColumn<ValuedWarehouse>[] = [
  {header: inventory.name, type: 'text', getValue: ({name}) => name},
  {header: warehouses.active, type: 'text', getValue: ({active}) => formatYesOrNo(active)},
  {header: inventory.stockValue, type: 'money', getValue: ({stockValue}) => stockValue},
];

function getStatusBadge({active}: Pick<Warehouse, 'active'>): BadgeProps {
  return active ? {label: warehouses.active, tone: 'success'} : {label: inventory.inactive, tone: 'neutral'};
}

function toWarehouseValues({name, active}: WarehouseValues): WarehouseValues {
  return {name, active};
}

function WarehouseDialog({warehouse, onClose}: {warehouse?: Warehouse; onClose(): void}): ReactElement {
  const newId = useNewId();
  const submitOperation = useSubmitOperation();
  const editor = useEditor({
    actionName: warehouses.action,
    schema: OPERATIONS.saveWarehouse.schema,
    initialValues: toWarehouseValues(warehouse ?? {name: '', active: true}),
    initialVersion: warehouse?.version,
    toRequest: (values, {version}) => ({...values, id: warehouse?.id ?? newId, version}),
    toValues: toWarehouseValues,
    getRefusedField: ({reason}) => (reason === 'warehouseInUse' ? 'active' : undefined),
    submit: payload => submitOperation('saveWarehouse', payload),
    onSaved: onClose,
  });
  return (
    <EditorDialog title={warehouse ? warehouses.edit : warehouses.add} editor={editor} onClose={onClose}>
      <TextField label={inventory.name} autoFocus={!warehouse} onSubmit={editor.save} {...editor.bindField('name')} />
      {warehouse && (
        <SwitchField label={warehouses.active} hint={warehouses.activeHint} {...editor.bindField('active')} />
      )}
    </EditorDialog>
  );
}

export function WarehousesSheet(): ReactElement {
  const [editing, setEditing] = useState<{warehouse?: Warehouse} | null>(null);
  const format = useFormat();
  const query = useLocalQuery(['warehouseValues'], ['warehouses', 'stockLevels', 'productCosts'], async sql => {
    const records = partition(await listRecordsByName(sql, 'warehouses'), ({active}) => active).flat();
    return Promise.all(
      records.map(async (warehouse): Promise<ValuedWarehouse> => {
        const {stockValue} = await getProductTotals(sql, {warehouseId: warehouse.id});
        return {...warehouse, stockValue};
      }),
    );
  });
  const list = toListState(query.data, query);
  return (
    <Sheet
      title={warehouses.title}
      actions={
        <>
          <HeaderAction icon="plus" label={warehouses.add} onPress={() => setEditing({})} />
          <ExportMenu variant="header" list={list} table={{title: warehouses.title, columns: EXPORT_COLUMNS}} />
        </>
      }
      footer={
        query.data && (
          <TotalsBar
            summary={warehouses.count(query.data.length)}
            label={inventory.stockValue}
            amount={format.formatMoney(sumBy(query.data, ({stockValue}) => stockValue))}
          />
        )
      }>
      <DataList
        list={list}
        getKey={({id}) => id}
        getSummary={({name, active, stockValue}) => ({
          icon: 'warehouse',
          title: name,
          amount: format.formatMoney(stockValue),
          details: [getStatusBadge({active}).label],
          amountDetail: inventory.stockValue,
          accessory: <Icon name="chevron-right" color="textSecondary" />,
        })}
        columns={[
          {header: inventory.name, weight: 'medium', render: ({name}) => name},
          {header: inventory.status, width: 120, render: warehouse => <Badge {...getStatusBadge(warehouse)} />},
          {
            header: inventory.stockValue,
            width: 160,
            isNumeric: true,
            weight: 'bold',
            render: ({stockValue}) => format.formatMoney(stockValue),
          },
        ]}
        onPress={warehouse => setEditing({warehouse})}
        empty={{icon: 'warehouse', title: warehouses.emptyTitle}}
      />
      {editing && <WarehouseDialog {...editing} onClose={() => setEditing(null)} />}
    </Sheet>
  );
}
