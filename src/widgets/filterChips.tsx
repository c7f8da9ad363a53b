import type {ReactElement} from 'react';

import {Chip, type Choice, toChoices} from '../components/Chip';
import {PickerChip} from '../components/PickerDialog';
import {inventory} from '../constants/strings/inventory';
import {useCategories, useWarehouses} from '../hooks/useLookups';

interface FilterChipProps {
  /** Null for all. */
  value: string | null;
  onChange(value: string | null): void;
}

export function useCategoryChoices(emptyLabel = inventory.allCategories): Choice<string | null>[] {
  return [{value: null, label: emptyLabel}, ...useCategories().map(category => ({value: category, label: category}))];
}

export function CategoryChip(props: FilterChipProps): ReactElement {
  const choices = useCategoryChoices();
  return <PickerChip {...props} title={inventory.category} choices={choices} isSelected={props.value !== null} />;
}

/** A search that stays on after Enter has cleared the scan field. */
export function SearchChip({text, onClear}: {text: string; onClear(): void}): ReactElement {
  return <Chip isSelected icon="close" label={inventory.submittedSearch(text)} onPress={onClear} />;
}

/** Shows nothing in a business with one warehouse. */
export function WarehouseChip(props: FilterChipProps): ReactElement | null {
  const warehouses = useWarehouses().filter(({id, active}) => active || id === props.value);
  const choices = [{value: null, label: inventory.allWarehouses}, ...toChoices(warehouses)];
  return warehouses.length > 1 ? <PickerChip {...props} title={inventory.warehouse} choices={choices} /> : null;
}
