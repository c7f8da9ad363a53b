import {MAX_RANGE_DAYS, NAMED_PERIODS, resolvePeriod, type Period} from '@cratewell/domain';
import {useState, type ReactElement} from 'react';

import {Chip, ChoiceChips} from '../../components/Chip';
import {DateRangeDialog} from '../../components/DateRangeDialog';
import {periodNames} from '../../constants/strings/dashboard';
import {useFormat} from '../../hooks/useSessionState';

const NAMED_CHOICES = NAMED_PERIODS.map(value => ({value, label: periodNames[value]}));

/** The four named periods and a custom range. Place them in a `FilterStrip`. */
export function PeriodChips({period, onChange}: {period: Period; onChange(period: Period): void}): ReactElement {
  const format = useFormat();
  const [isChoosingRange, setIsChoosingRange] = useState(false);
  const isCustom = typeof period === 'object';
  return (
    <>
      <ChoiceChips<Period> choices={NAMED_CHOICES} value={period} onChange={onChange} />
      <Chip
        icon="calendar-outline"
        label={isCustom ? format.formatDateRange(period) : periodNames.custom}
        isSelected={isCustom}
        onPress={() => setIsChoosingRange(true)}
      />
      {isChoosingRange && (
        <DateRangeDialog
          initialRange={resolvePeriod(period, format.getToday())}
          maxDayCount={MAX_RANGE_DAYS}
          onSelect={onChange}
          onClose={() => setIsChoosingRange(false)}
        />
      )}
    </>
  );
}
