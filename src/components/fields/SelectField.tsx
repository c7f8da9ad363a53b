import {useState, type ReactElement} from 'react';

import {PickerDialog, type PickerProps} from '../PickerDialog';
import {ButtonField, type ButtonFieldProps} from './ButtonField';

type SelectFieldProps<Value> = Omit<PickerProps<Value>, 'title'> & Omit<ButtonFieldProps, 'text' | 'onPress'>;

export function SelectField<Value>({
  choices,
  value,
  onChange,
  createValue,
  ...fieldProps
}: SelectFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const text = choices.find(choice => choice.value === value)?.label ?? (createValue && value ? String(value) : null);
  return (
    <>
      <ButtonField {...fieldProps} text={text} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <PickerDialog
          title={fieldProps.label}
          choices={choices}
          value={value}
          onChange={onChange}
          createValue={createValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
