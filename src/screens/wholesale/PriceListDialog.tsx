import {OPERATIONS, rateBpSchema, type PriceList} from '@cratewell/domain';
import type {ReactElement} from 'react';

import {EditorDialog} from '../../components/EditorDialog';
import {NumberField} from '../../components/fields/NumberField';
import {TextField} from '../../components/fields/TextField';
import {Notice} from '../../components/Notice';
import {priceLists, prices} from '../../constants/strings/wholesale';
import {useNewId, useSubmitOperation} from '../../hooks/useSubmitOperation';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useEditor} from '../../hooks/useEditor';
import {usePriceListTotals} from './usePrices';

interface PriceListValues {
  name: string;
  discountBp: number | null;
}

interface PriceListDialogProps {
  /** Absent for a new list. */
  priceList?: PriceList;
  onClose(): void;
  onSaved?(priceListId: string): void;
}

function toValues(priceList?: PriceList): PriceListValues {
  return {name: priceList?.name ?? '', discountBp: priceList?.discountBp ?? null};
}

export function PriceListDialog({priceList, onClose, onSaved}: PriceListDialogProps): ReactElement {
  const submitOperation = useSubmitOperation();
  const newId = useNewId();
  const id = priceList?.id ?? newId;
  const editor = useEditor({
    actionName: priceLists.saveAction,
    schema: OPERATIONS.savePriceList.schema,
    initialValues: toValues(priceList),
    initialVersion: priceList?.version,
    toValues,
    toRequest: ({name, discountBp}, {version}) => ({id, version, name, discountBp: discountBp ?? 0}),
    submit: payload => submitOperation('savePriceList', payload),
    onSaved() {
      onClose();
      onSaved?.(id);
    },
  });
  const discountBp = useDebouncedValue(rateBpSchema.safeParse(editor.values.discountBp).data ?? 0);
  const belowCostCount = usePriceListTotals({id, discountBp})?.belowCostCount ?? 0;
  return (
    <EditorDialog title={priceList ? priceLists.editTitle : priceLists.newTitle} editor={editor} onClose={onClose}>
      <TextField autoFocus={!priceList} label={priceLists.name} {...editor.bindField('name')} />
      <NumberField
        isOptional
        kind="percent"
        label={priceLists.discount}
        hint={priceLists.discountHint}
        onSubmit={editor.save}
        {...editor.bindField('discountBp')}
      />
      {belowCostCount > 0 && <Notice tone="warning" message={prices.belowCostPreview(belowCostCount)} />}
    </EditorDialog>
  );
}
