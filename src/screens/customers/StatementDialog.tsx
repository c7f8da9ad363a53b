import {addDaysToDate, getMonth, getMonthRange, resolvePeriod, type Customer, type DateRange} from '@cratewell/domain';
import {isEqual} from 'es-toolkit';
import {useState, type ReactElement} from 'react';

import {Button} from '../../components/Button';
import {Chip, ChipRow} from '../../components/Chip';
import {Dialog} from '../../components/Dialog';
import {DateField} from '../../components/fields/DateField';
import {dateRanges, exporting} from '../../constants/strings/common';
import {statement} from '../../constants/strings/customers';
import {renderStatement} from '../../documents/statementDocument';
import {useSession} from '../../hooks/contexts';
import {useDocumentActions} from '../../hooks/useDocumentActions';
import {readAllItems} from '../../hooks/useLists';
import {useFormat} from '../../hooks/useSessionState';
import type {PrintableDocument} from '../../services/types';
import {useAccountHistory} from './useAccountLists';

function listPresets(today: string): {label: string; range: DateRange}[] {
  const thisMonth = resolvePeriod('thisMonth', today);
  return [
    {label: statement.periods.thisMonth, range: thisMonth},
    {label: statement.periods.lastMonth, range: getMonthRange(getMonth(addDaysToDate(thisMonth.from, -1)))},
    {label: statement.periods.last90Days, range: {from: addDaysToDate(today, -89), to: today}},
  ];
}

export function StatementDialog({customer, onClose}: {customer: Customer; onClose(): void}): ReactElement {
  const session = useSession();
  const format = useFormat();
  const today = format.getToday();
  const {print, sharePdf} = useDocumentActions();
  const [period, setPeriod] = useState(() => resolvePeriod('thisMonth', today));
  const history = useAccountHistory(customer, period.from);
  const isReversed = period.to < period.from;

  async function buildStatement(): Promise<PrintableDocument> {
    return renderStatement({customer, period, entries: await readAllItems(history)}, session.business, format);
  }

  return (
    <Dialog
      title={statement.title}
      onClose={onClose}
      actions={
        <>
          <Button
            isFlexible
            variant="outline"
            label={exporting.print}
            isDisabled={isReversed}
            isBusy={print.isRunning}
            onPress={() => print.run(buildStatement)}
          />
          <Button
            isFlexible
            label={exporting.sharePdf}
            isDisabled={isReversed}
            isBusy={sharePdf.isRunning}
            onPress={() => sharePdf.run(buildStatement)}
          />
        </>
      }>
      <ChipRow background="surface">
        {listPresets(today).map(({label, range}) => (
          <Chip key={label} label={label} isSelected={isEqual(range, period)} onPress={() => setPeriod(range)} />
        ))}
      </ChipRow>
      <DateField label={dateRanges.from} value={period.from} onChange={from => from && setPeriod({...period, from})} />
      <DateField
        label={dateRanges.to}
        value={period.to}
        onChange={to => to && setPeriod({...period, to})}
        error={isReversed ? dateRanges.reversed : undefined}
      />
    </Dialog>
  );
}
