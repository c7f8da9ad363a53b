import {MAX_RANGE_DAYS, NAMED_PERIODS, resolvePeriod, type Period} from '@cratewell/domain';
import {useState, type ReactElement} from 'react';

import {Menu, type MenuItem} from '../../components/ActionMenu';
import {Chip, ChoiceChips} from '../../components/Chip';
import {DateRangeDialog} from '../../components/DateRangeDialog';
import {periodNames} from '../../constants/strings/dashboard';
import {useFormat} from '../../hooks/useSessionState';

const NAMED_CHOICES = NAMED_PERIODS.map(value => ({value, label: periodNames[value]}));

interface PeriodChipsProps {
  period: Period;
  onChange(period: Period): void;
  /** Shows one chip that opens a menu, for a strip that has no room for five. */
  isCollapsed?: boolean;
}

/** The four named periods and a custom range. Place them in a `FilterStrip`. */
export function PeriodChips({period, onChange, isCollapsed = false}: PeriodChipsProps): ReactElement {
  const format = useFormat();
  const [isChoosingRange, setIsChoosingRange] = useState(false);
  const isCustom = typeof period === 'object';
  const customLabel = isCustom ? format.formatDateRange(period) : periodNames.custom;
  return (
    <>
      {isCollapsed ? (
        <Menu
          items={[
            ...NAMED_CHOICES.map(({value, label}): MenuItem => ({
              label,
              icon: value === period ? 'radiobox-marked' : 'radiobox-blank',
              onPress: () => onChange(value),
            })),
            {label: periodNames.custom, icon: 'calendar-outline', onPress: () => setIsChoosingRange(true)},
          ]}
          renderAnchor={open => (
            <Chip icon="calendar-outline" label={isCustom ? customLabel : periodNames[period]} onPress={open} />
          )}
        />
      ) : (
        <>
          <ChoiceChips<Period> choices={NAMED_CHOICES} value={period} onChange={onChange} />
          <Chip
            icon="calendar-outline"
            label={customLabel}
            isSelected={isCustom}
            onPress={() => setIsChoosingRange(true)}
          />
        </>
      )}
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
