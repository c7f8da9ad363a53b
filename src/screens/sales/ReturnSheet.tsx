import {
  buildCreditNoteLines,
  calculateTotals,
  MAX_NOTE_LENGTH,
  roundQty,
  splitReturnCredit,
  sumReturnedQty,
  type CreditNote,
  type PaymentMethod,
  type SalesDoc,
} from '@cratewell/domain';
import {StackActions, useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';

import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Field} from '../../components/fields/Field';
import {SwitchField} from '../../components/fields/SwitchField';
import {TextField} from '../../components/fields/TextField';
import {Notice} from '../../components/Notice';
import {SegmentedControl} from '../../components/SegmentedControl';
import {QuerySheet, Sheet} from '../../components/Sheet';
import {ValueRows} from '../../components/ValueRow';
import {invoicing, returns, salesDetail, salesKindNames} from '../../constants/strings/sales';
import {describeRefund} from '../../documents/creditNoteDocument';
import {listDocumentTotals} from '../../documents/invoiceDocument';
import {listPresentValues} from '../../format/LabelledValue';
import {useNewId} from '../../hooks/useSubmitOperation';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import {useWarehouseName} from '../../hooks/useLookups';
import {useOpenShiftId} from '../../hooks/useOpenShiftId';
import {useRecord} from '../../hooks/useQueries';
import {useAccess, useFormat, useIsOffline, useWarehouseId} from '../../hooks/useSessionState';
import type {SheetScreenProps} from '../../navigation/routes';
import {requestConfirmation} from '../../store/overlays';
import {MONEY_METHOD_CHOICES} from '../../widgets/PaymentFields';
import {LineSelectionSheet, type SelectableLine} from './LineSelectionSheet';
import {useInvoiceActivity} from './useInvoiceActivity';
import {useOverridableOperation} from './useOverridableOperation';

const ACCOUNT_CHOICE = {value: 'account', label: returns.accountMethod} as const;

function ReturnForm({invoice, creditNotes}: {invoice: SalesDoc; creditNotes: readonly CreditNote[]}): ReactElement {
  const navigation = useNavigation();
  const format = useFormat();
  const can = useAccess();
  const id = useNewId();
  const isOffline = useIsOffline();
  const shiftId = useOpenShiftId();
  const warehouseId = useWarehouseId();
  const warehouseName = useWarehouseName()(warehouseId);
  const [quantities, setQuantities] = useState<Record<number, number>>({});
  const [restockChoices, setRestockChoices] = useState<Record<number, boolean>>({});
  const [note, setNote] = useState('');
  const [refundMethod, setRefundMethod] = useState<PaymentMethod>(
    invoice.tenders[0]?.method ?? (invoice.customerId ? 'account' : 'cash'),
  );

  // This return's own credit note can arrive before the sheet has closed.
  const earlierLines = creditNotes.filter(creditNote => creditNote.id !== id).flatMap(creditNote => creditNote.lines);
  const lines = invoice.lines
    .map((line, lineIndex): SelectableLine & {restock: boolean} => {
      const returnedQty = sumReturnedQty(earlierLines, lineIndex);
      const maxQty = roundQty(line.qty - returnedQty);
      const qty = Math.min(quantities[lineIndex] ?? 0, maxQty);
      const restock = line.tracksStock && (restockChoices[lineIndex] ?? true);
      return {
        line,
        lineIndex,
        qty,
        maxQty,
        restock,
        details: [
          returns.sold(format.formatQty(line.qty)),
          returnedQty > 0 && salesDetail.returnedQty(format.formatQty(returnedQty)),
        ],
        option: qty > 0 && line.tracksStock && (
          <SwitchField
            label={returns.restock}
            hint={restock ? returns.restockHint(warehouseName) : returns.writeOffHint}
            value={restock}
            onChange={value => setRestockChoices(current => ({...current, [lineIndex]: value}))}
          />
        ),
      };
    })
    .filter(({maxQty}) => maxQty > 0);

  const selections = lines.filter(({qty}) => qty > 0).map(({lineIndex, qty, restock}) => ({lineIndex, qty, restock}));
  const creditLines = buildCreditNoteLines(invoice.lines, earlierLines, selections);
  const totals = calculateTotals(creditLines);
  const totalText = format.formatMoney(totals.total);
  const {appliedAmount, refundAmount} = splitReturnCredit(invoice, totals.total);

  const markSaved = useLeaveGuard(selections.length > 0 || note !== '');
  const operation = useOverridableOperation('postReturn', returns.action, () => {
    markSaved();
    navigation.dispatch(StackActions.replace('CreditNoteDetail', {creditNoteId: id}));
  });

  async function postReturn(): Promise<void> {
    const payload = {id, invoiceId: invoice.id, lines: selections, refundMethod, warehouseId, note, shiftId};
    // On a phone the refund method can be scrolled out of view, so the confirmation repeats it.
    const refundText = refundAmount > 0 ? `\n${describeRefund(refundMethod)}: ${format.formatMoney(refundAmount)}` : '';
    const message = returns.confirmMessage(totalText) + refundText;
    if (!can('override')) {
      operation.requestOverride(payload, returns.needsApproval(totalText) + refundText);
    } else if (await requestConfirmation({title: returns.confirmTitle, message, confirmLabel: returns.confirmButton})) {
      operation.submit(payload);
    }
  }

  const title = returns.title(invoice.number ?? '');
  if (lines.length === 0) {
    return (
      <Sheet title={title}>
        <EmptyState
          icon="package-variant-closed-check"
          title={returns.nothingLeftTitle}
          message={returns.nothingLeftMessage}
        />
      </Sheet>
    );
  }
  const summaryValues = [
    ...listDocumentTotals({...totals, lines: creditLines}, format),
    ...listPresentValues({
      [returns.appliedAmount]: appliedAmount > 0 && format.formatMoney(appliedAmount),
      [returns.refundAmount]: refundAmount > 0 && format.formatMoney(refundAmount),
    }),
  ];
  const selectAll = (): void => setQuantities(Object.fromEntries(lines.map(line => [line.lineIndex, line.maxQty])));
  return (
    <>
      <LineSelectionSheet
        title={title}
        listTitle={returns.listTitle}
        shortcuts={[
          {label: invoicing.selectAll, onPress: selectAll},
          {label: invoicing.selectNone, onPress: () => setQuantities({})},
        ]}
        lines={lines}
        onChangeQty={(lineIndex, qty) => setQuantities(current => ({...current, [lineIndex]: qty}))}
        summary={
          <>
            {isOffline && <Notice tone="warning" icon="cloud-off-outline" message={returns.needsConnection} />}
            {selections.length === 0 && <Notice tone="info" message={returns.chooseHint} />}
            <Card title={salesKindNames.creditNote}>
              <ValueRows values={summaryValues} />
            </Card>
            {refundAmount > 0 && (
              <Field label={returns.refundMethod}>
                <SegmentedControl<PaymentMethod>
                  choices={invoice.customerId ? [...MONEY_METHOD_CHOICES, ACCOUNT_CHOICE] : MONEY_METHOD_CHOICES}
                  value={refundMethod}
                  onChange={setRefundMethod}
                />
              </Field>
            )}
            <TextField
              isOptional
              label={salesDetail.note}
              maxLength={MAX_NOTE_LENGTH}
              value={note}
              onChange={setNote}
            />
          </>
        }
        submitButton={{
          label: returns.submit(totalText),
          isDisabled: selections.length === 0,
          isBusy: operation.isRunning,
          onPress: () => void postReturn(),
        }}
      />
      {operation.overrideDialog}
    </>
  );
}

export function ReturnSheet({route}: SheetScreenProps<'SalesReturn'>): ReactElement {
  const invoiceQuery = useRecord('salesDocs', route.params.invoiceId);
  const activityQuery = useInvoiceActivity(route.params.invoiceId);
  return (
    <QuerySheet title={salesDetail.returnItems} query={invoiceQuery}>
      {invoice => (
        <QuerySheet title={salesDetail.returnItems} query={activityQuery}>
          {({creditNotes}) => <ReturnForm invoice={invoice} creditNotes={creditNotes} />}
        </QuerySheet>
      )}
    </QuerySheet>
  );
}
