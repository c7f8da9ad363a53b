import {nonNegativeQtySchema, roundQty, sumQty} from '@cratewell/domain';
import {useState, type ReactElement} from 'react';

import {Button} from '../../components/Button';
import {EditorDialog} from '../../components/EditorDialog';
import {NumberField} from '../../components/fields/NumberField';
import {ValueRow} from '../../components/ValueRow';
import {common} from '../../constants/strings/common';
import {counting} from '../../constants/strings/inventory';
import type {CountRow} from '../../database/countDraft';
import {describeValue} from '../../format/describeError';
import {splitIntoPacks} from '../../format/packs';
import {useFormat} from '../../hooks/useSessionState';

interface CountLineDialogProps {
  row: CountRow;
  /** Receives the count in the product's unit, or null to leave the product uncounted. */
  onSave(countedQty: number | null): void;
  onClose(): void;
}

/** Takes one product's count as whole packs and loose units. */
export function CountLineDialog({row: {product, countedQty}, onSave, onClose}: CountLineDialogProps): ReactElement {
  const format = useFormat();
  const [error, setError] = useState<string>();
  const [entries, setEntries] = useState(() => {
    const {packCounts, looseQty} = splitIntoPacks(countedQty ?? 0, product.packs);
    const looseLabel = packCounts.length > 0 ? counting.looseUnits(product.unit) : counting.counted;
    return [
      ...packCounts.map(({pack: {name, unitCount}, count}) => ({
        label: counting.packsOf(name, format.formatQty(unitCount)),
        unitCount,
        qty: count || null,
      })),
      {label: looseLabel, unitCount: 1, qty: countedQty === null ? null : looseQty},
    ];
  });
  const isEmpty = entries.every(({qty}) => qty === null);
  const units = isEmpty ? null : sumQty(entries.map(({qty, unitCount}) => roundQty((qty ?? 0) * unitCount)));

  function closeDialog(savedQty: number | null): void {
    onClose();
    onSave(savedQty);
  }

  function saveLine(): void {
    const errorMessage = describeValue(nonNegativeQtySchema, units);
    return errorMessage ? setError(errorMessage) : closeDialog(units);
  }

  function changeQty(changedIndex: number, qty: number | null): void {
    setError(undefined);
    setEntries(entries.map((entry, index) => (index === changedIndex ? {...entry, qty} : entry)));
  }

  return (
    <EditorDialog
      title={product.name}
      editor={{save: saveLine, isSaving: false, conflict: null, hasUnsavedInput: !Object.is(units, countedQty)}}
      onClose={onClose}>
      {entries.map(({label, qty}, index) => (
        <NumberField
          key={index}
          kind="qty"
          label={label}
          autoFocus={index === 0}
          value={qty}
          onChange={newQty => changeQty(index, newQty)}
          {...(index === entries.length - 1 && {error, onSubmit: saveLine})}
        />
      ))}

      {entries.length > 1 && (
        <ValueRow emphasis="strong" label={common.total} value={`${format.formatQty(units || 0)} ${product.unit}`} />
      )}
      {countedQty !== null && <Button variant="text" label={counting.removeLine} onPress={() => closeDialog(null)} />}
    </EditorDialog>
  );
}
