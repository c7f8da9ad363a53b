import {toDateString} from '@cratewell/domain';
import {parseISO} from 'date-fns/parseISO';
import {useState, type ReactElement} from 'react';

import {common} from '../../constants/strings/common';
import {useServices} from '../../hooks/contexts';
import {useFormat} from '../../hooks/useSessionState';
import {ButtonField, type ButtonFieldProps} from './ButtonField';

interface DateFieldProps extends Omit<ButtonFieldProps, 'text' | 'onPress' | 'onClear'> {
  /** `YYYY-MM-DD`. Only an optional field can be cleared to null. */
  value: string | null;
  onChange(date: string | null): void;
}

export function DateField({value, onChange, ...fieldProps}: DateFieldProps): ReactElement {
  const {DatePicker} = useServices();
  const format = useFormat();
  const [isOpen, setIsOpen] = useState(false);

  function selectDate(date: Date): void {
    setIsOpen(false);
    onChange(toDateString(date));
  }

  return (
    <>
      <ButtonField
        placeholder={common.chooseDate}
        {...fieldProps}
        icon="calendar-outline"
        text={value && format.formatFullDate(value)}
        onPress={() => setIsOpen(true)}
        onClear={fieldProps.isOptional ? () => onChange(null) : undefined}
      />
      {isOpen && (
        <DatePicker
          label={fieldProps.label}
          value={parseISO(value ?? format.getToday())}
          onSelect={selectDate}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
