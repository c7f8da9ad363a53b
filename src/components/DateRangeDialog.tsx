import {countDaysBetween, type DateRange} from '@cratewell/domain';
import {useState, type ReactElement} from 'react';

import {common, dateRanges} from '../constants/strings/common';
import {Button} from './Button';
import {Dialog} from './Dialog';
import {DateField} from './fields/DateField';

interface DateRangeDialogProps {
  initialRange: DateRange;
  maxDayCount?: number;
  onSelect(range: DateRange): void;
  onClose(): void;
}

export function DateRangeDialog({
  initialRange,
  maxDayCount = Infinity,
  onSelect,
  onClose,
}: DateRangeDialogProps): ReactElement {
  const [range, setRange] = useState(initialRange);
  const dayCount = countDaysBetween(range.from, range.to) + 1;
  const error =
    dayCount < 1 ? dateRanges.reversed : dayCount > maxDayCount ? dateRanges.tooLong(maxDayCount) : undefined;

  function applyRange(): void {
    onClose();
    onSelect(range);
  }

  return (
    <Dialog
      title={dateRanges.title}
      onClose={onClose}
      actions={<Button isFlexible label={common.done} isDisabled={error !== undefined} onPress={applyRange} />}>
      <DateField label={dateRanges.from} value={range.from} onChange={from => from && setRange({...range, from})} />
      <DateField label={dateRanges.to} value={range.to} onChange={to => to && setRange({...range, to})} error={error} />
    </Dialog>
  );
}
