import type {Warehouse} from '@cratewell/domain';
import type {ReactElement, ReactNode} from 'react';

import {toChoices} from '../../components/Chip';
import {FieldRow} from '../../components/fields/Field';
import {SelectField} from '../../components/fields/SelectField';
import {transferring} from '../../constants/strings/inventory';
import type {Editor} from '../../hooks/useEditor';
import {useAssignedWarehouses} from '../../hooks/useLookups';
import {useHasSidePane} from '../../widgets/LineEntrySheet';
import {findOnlyDestinationId, listDestinations, type TransferValues} from './transferForm';

interface TransferRouteFieldsProps {
  editor: Editor<TransferValues>;
  /** Every active warehouse. The source must also be one of the member's own. */
  warehouses: readonly Warehouse[];
}

/** Side by side above the lines, and stacked in the side pane. */
function RouteLayout({children}: {children: ReactNode}): ReactNode {
  return useHasSidePane() ? children : <FieldRow isCompact>{children}</FieldRow>;
}

export function TransferRouteFields({editor, warehouses}: TransferRouteFieldsProps): ReactElement {
  const sourceWarehouses = useAssignedWarehouses() ?? [];
  const source = editor.bindField('fromWarehouseId');
  const destination = editor.bindField('toWarehouseId');

  function changeSource(sourceId: string): void {
    source.onChange(sourceId);
    if (sourceId === destination.value) {
      destination.onChange(findOnlyDestinationId(warehouses, sourceId));
    }
  }

  return (
    <RouteLayout>
      <SelectField
        label={transferring.from}
        choices={toChoices(sourceWarehouses)}
        {...source}
        onChange={changeSource}
      />
      <SelectField<string | null>
        label={transferring.to}
        choices={toChoices(listDestinations(warehouses, source.value))}
        {...destination}
      />
    </RouteLayout>
  );
}
