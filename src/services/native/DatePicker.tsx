import DateTimePicker from '@react-native-community/datetimepicker';
import {useState, type ReactElement} from 'react';
import {Platform} from 'react-native';

import {Button} from '../../components/Button';
import {Dialog} from '../../components/Dialog';
import {common} from '../../constants/strings/common';
import {colors} from '../../constants/theme';
import type {DatePickerProps} from '../types';

/** Android shows its own dialog. iOS has only a calendar view, which the app's dialog holds. */
export function DatePicker({label, value, onSelect, onCancel}: DatePickerProps): ReactElement {
  const [date, setDate] = useState(value);
  // Android opens its dialog again whenever a handler changes, so the first ones are kept.
  const [androidHandlers] = useState(() => ({
    onValueChange: (_: unknown, selectedDate: Date) => onSelect(selectedDate),
    onDismiss: onCancel,
  }));
  if (Platform.OS === 'android') {
    return <DateTimePicker value={date} {...androidHandlers} />;
  }
  return (
    <Dialog
      title={label}
      onClose={onCancel}
      actions={<Button isFlexible label={common.done} onPress={() => onSelect(date)} />}>
      <DateTimePicker
        display="inline"
        themeVariant="light"
        accentColor={colors.primary}
        value={date}
        onValueChange={(_, selectedDate) => setDate(selectedDate)}
      />
    </Dialog>
  );
}
