import {parseAmount, parseDecimal, parsePercent, parseQty} from '@cratewell/domain';
import {useState, type ReactElement} from 'react';

import {fieldErrors} from '../../constants/strings/errors';
import type {Formatter} from '../../format/Formatter';
import {useFormat} from '../../hooks/useSessionState';
import {TextField, type TextFieldProps} from './TextField';

interface NumberKind {
  parse(text: string, format: Formatter): number | null;
  toText(value: number, format: Formatter): string;
}

const KINDS = {
  /** Minor units. */
  money: {
    parse: (text, format) => parseAmount(text, format.currency, format.decimalSeparator),
    toText: (value, format) => format.formatMoneyInput(value),
  },
  qty: {
    parse: (text, format) => parseQty(text, format.decimalSeparator),
    toText: (value, format) => format.formatInput(value),
  },
  /** Basis points. */
  percent: {
    parse: (text, format) => parsePercent(text, format.decimalSeparator),
    toText: (value, format) => format.formatInput(value / 100),
  },
  integer: {parse: (text, format) => parseDecimal(text, 0, format.decimalSeparator), toText: value => String(value)},
} satisfies Record<string, NumberKind>;

interface NumberFieldProps extends Omit<TextFieldProps, 'value' | 'onChange'> {
  kind: keyof typeof KINDS;
  /** Null while the field is empty, and NaN while its text is not a valid number. */
  value: number | null;
  onChange(value: number | null): void;
}

/** A field for a non-negative number, typed as the locale types it. */
export function NumberField({kind, value, onChange, error, ...textFieldProps}: NumberFieldProps): ReactElement {
  const format = useFormat();
  const {parse, toText}: NumberKind = KINDS[kind];
  const [draft, setDraft] = useState<{text: string; value: number | null} | null>(null);
  const [isEditing, setIsEditing] = useState(false);
  // The typed text shows for as long as it stands for `value`; a value set from outside replaces it.
  const text = draft && Object.is(draft.value, value) ? draft.text : value === null ? '' : toText(value, format);

  function changeText(newText: string): void {
    const newValue = newText.trim() === '' ? null : (parse(newText, format) ?? NaN);
    setDraft({text: newText, value: newValue});
    setIsEditing(true);
    onChange(newValue);
  }

  function endEditing(): void {
    setIsEditing(false);
    if (!Number.isNaN(value)) {
      setDraft(null);
    }
  }

  return (
    <TextField
      inputMode={kind === 'integer' ? 'numeric' : 'decimal'}
      selectTextOnFocus
      prefix={kind === 'money' ? format.currencySymbol : undefined}
      suffix={kind === 'percent' ? '%' : undefined}
      {...textFieldProps}
      value={text}
      onChange={changeText}
      onBlur={endEditing}
      error={error ?? (Number.isNaN(value) && !isEditing ? fieldErrors.invalidNumber : undefined)}
    />
  );
}
