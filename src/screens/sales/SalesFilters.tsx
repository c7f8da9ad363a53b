import {NAMED_PERIODS, resolvePeriod} from '@cratewell/domain';
import {useState, type ReactElement} from 'react';

import {Chip, ChoiceChips, type Choice} from '../../components/Chip';
import {DateRangeDialog} from '../../components/DateRangeDialog';
import {PickerChip, PickerDialog} from '../../components/PickerDialog';
import {dateRanges} from '../../constants/strings/common';
import {salesList, salesViewNames} from '../../constants/strings/sales';
import {useRecord} from '../../hooks/useQueries';
import {useFormat} from '../../hooks/useSessionState';
import {CustomerPickerDialog} from '../../widgets/CustomerPickerDialog';
import type {SalesFilter, SalesView} from './salesPages';

function toChoice(view: SalesView): Choice<SalesView> {
  return {value: view, label: salesViewNames[view]};
}

const MAIN_VIEWS = (['all', 'orders', 'unpaid', 'overdue', 'paid', 'creditNotes'] as const).map(toChoice);
const OTHER_VIEWS = (['invoices', 'draft', 'confirmed', 'partPaid', 'cancelled'] as const).map(toChoice);

interface SalesFiltersProps {
  filter: SalesFilter;
  onChange(changes: Partial<SalesFilter>): void;
}

function CustomerChip({filter, onChange}: SalesFiltersProps): ReactElement {
  const {data: customer} = useRecord('customers', filter.customerId);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        icon="account-outline"
        label={customer?.name ?? salesList.anyCustomer}
        isSelected={filter.customerId !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CustomerPickerDialog
          noCustomerLabel={salesList.anyCustomer}
          allowsNewCustomer={false}
          onSelect={customerId => onChange({customerId})}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function DateChip({filter: {range, view}, onChange}: SalesFiltersProps): ReactElement {
  const format = useFormat();
  const today = format.getToday();
  const [openDialog, setOpenDialog] = useState<'periods' | 'dates' | null>(null);
  const choices = [
    {value: 'any' as const, label: salesList.anyDate},
    ...NAMED_PERIODS.map(period => ({value: period, label: salesList.periods[period]})),
    {value: 'custom' as const, label: dateRanges.title},
  ];
  const rangeText = range && format.formatDateRange(range);

  function choosePeriod(period: (typeof choices)[number]['value']): void {
    if (period === 'custom') {
      setOpenDialog('dates');
    } else {
      onChange({range: period === 'any' ? null : resolvePeriod(period, today)});
    }
  }

  return (
    <>
      <Chip
        icon="calendar-outline"
        label={rangeText && view === 'overdue' ? salesList.dueBetween(rangeText) : (rangeText ?? salesList.anyDate)}
        isSelected={range !== null}
        onPress={() => setOpenDialog('periods')}
      />
      {openDialog === 'periods' && (
        <PickerDialog
          title={salesList.dates}
          choices={choices}
          value={range ? 'custom' : 'any'}
          onChange={choosePeriod}
          onClose={() => setOpenDialog(null)}
        />
      )}
      {openDialog === 'dates' && (
        <DateRangeDialog
          initialRange={range ?? resolvePeriod('thisMonth', today)}
          onSelect={newRange => onChange({range: newRange})}
          onClose={() => setOpenDialog(null)}
        />
      )}
    </>
  );
}

/** The chips of the Sales tab. A picker that is in use moves to the front, where a phone shows it. */
export function SalesFilters(props: SalesFiltersProps): ReactElement[] {
  const {filter, onChange} = props;
  const viewProps = {value: filter.view, onChange: (view: SalesView) => onChange({view})};
  const isOtherView = OTHER_VIEWS.some(choice => choice.value === filter.view);
  const pickers = [
    {
      isActive: isOtherView,
      chip: (
        <PickerChip
          key="status"
          title={salesList.otherStatus}
          choices={OTHER_VIEWS}
          isSelected={isOtherView}
          {...viewProps}
        />
      ),
    },
    {isActive: filter.customerId !== null, chip: <CustomerChip key="customer" {...props} />},
    {isActive: filter.range !== null, chip: <DateChip key="dates" {...props} />},
  ];
  return [
    ...pickers.filter(picker => picker.isActive).map(picker => picker.chip),
    <ChoiceChips key="views" choices={MAIN_VIEWS} {...viewProps} />,
    ...pickers.filter(picker => !picker.isActive).map(picker => picker.chip),
  ];
}
