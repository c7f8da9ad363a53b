import {getOutstandingAmount, isBalanceItemized, OPERATIONS, type Customer, type SalesDoc} from '@cratewell/domain';
import {useNavigation} from '@react-navigation/native';
import {xor} from 'es-toolkit';
import {useState, type ReactElement} from 'react';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {DetailSheet} from '../../components/DetailSheet';
import {SwitchField} from '../../components/fields/SwitchField';
import type {RowSummary} from '../../components/ListRow';
import {MetaText} from '../../components/MetaText';
import {QuerySheet} from '../../components/Sheet';
import {ValueRow} from '../../components/ValueRow';
import {recordPayment} from '../../constants/strings/accounts';
import {customerDetail, customerPayment} from '../../constants/strings/customers';
import {payment} from '../../constants/strings/pos';
import {getSalesDocNumber} from '../../format/salesDocs';
import {useNewId, useSubmitOperation} from '../../hooks/useSubmitOperation';
import {useEditor} from '../../hooks/useEditor';
import {toListState} from '../../hooks/useLists';
import {useOpenShiftId} from '../../hooks/useOpenShiftId';
import {useRecord} from '../../hooks/useQueries';
import {useFormat} from '../../hooks/useSessionState';
import type {SheetScreenProps} from '../../navigation/routes';
import {showToast} from '../../store/overlays';
import type {RecordPage} from '../../sync/remoteReads';
import {getDueBadge} from '../../widgets/badges';
import {PaymentFields} from '../../widgets/PaymentFields';
import {previewPayment, type PaymentValues} from './paymentPreview';
import {useOpenInvoices} from './useAccountLists';

interface PaymentFormProps {
  customer: Customer;
  openInvoices: RecordPage<SalesDoc>;
  invoiceId?: string;
}

function PaymentForm(props: PaymentFormProps): ReactElement {
  const navigation = useNavigation();
  const format = useFormat();
  const id = useNewId();
  const shiftId = useOpenShiftId();
  const submitOperation = useSubmitOperation();
  // Queueing the payment changes the balance, so the figures stay as they were from the press of the button.
  const [submittedProps, setSubmittedProps] = useState<PaymentFormProps | null>(null);
  const {customer, openInvoices, invoiceId} = submittedProps ?? props;
  const isListReliable = !openInvoices.isFromCache || isBalanceItemized(customer, openInvoices.items);
  const invoices = openInvoices.items.filter(invoice => isListReliable || invoice.id === invoiceId);

  const editor = useEditor<PaymentValues, typeof OPERATIONS.recordCustomerPayment.schema, string>({
    actionName: recordPayment.action,
    schema: OPERATIONS.recordCustomerPayment.schema,
    initialValues: {method: 'cash', docIds: invoiceId ? [invoiceId] : [], keepAsCredit: false},
    toRequest(values) {
      const {netAmount, outstandingAmount} = previewPayment(values, customer, invoices);
      const keepAsCredit = values.keepAsCredit || outstandingAmount === 0;
      const {method, docIds} = values;
      return {id, customerId: customer.id, method, amount: netAmount, netOfChange: true, docIds, keepAsCredit, shiftId};
    },
    async submit(payload) {
      setSubmittedProps(props);
      const result = await submitOperation('recordCustomerPayment', payload).catch((error: unknown) => {
        setSubmittedProps(null);
        throw error;
      });
      return (result ? customerPayment.recorded : customerPayment.queued)(format.formatMoney(payload.amount));
    },
    onSaved(message) {
      navigation.goBack();
      showToast(change > 0 ? `${message} ${customerPayment.giveChange(format.formatMoney(change))}` : message);
    },
    getRefusedField: ({reason}) => (reason === 'overpayment' ? 'amount' : undefined),
  });

  const preview = previewPayment(editor.values, customer, invoices);
  const {outstandingAmount, excessAmount, change, netAmount} = preview;
  const {value: docIds, onChange: setDocIds} = editor.bindField('docIds');
  const amountField = editor.bindField('amount');
  const keepAsCreditField = editor.bindField('keepAsCredit');

  function getSummary(invoice: SalesDoc): RowSummary {
    const allocatedAmount = preview.amountsByInvoiceId.get(invoice.id);
    return {
      title: getSalesDocNumber(invoice),
      details: [
        format.formatDate(invoice.date),
        allocatedAmount !== undefined && (
          <AppText key="allocated" size="caption" weight="medium" color="success">
            {customerPayment.allocated(format.formatMoney(allocatedAmount))}
          </AppText>
        ),
      ],
      amount: format.formatMoney(getOutstandingAmount(invoice)),
      badge: invoice.dueDate ? getDueBadge(invoice.dueDate, format) : null,
      icon: docIds.includes(invoice.id) ? 'checkbox-marked' : 'checkbox-blank-outline',
    };
  }

  return (
    <DetailSheet
      title={recordPayment.title}
      summary={
        <Card title={customer.name}>
          <ValueRow
            emphasis="strong"
            label={docIds.length > 0 ? customerPayment.chosenOutstanding(docIds.length) : recordPayment.outstanding}
            value={format.formatMoney(outstandingAmount)}
          />
          <PaymentFields method={editor.bindField('method')} amount={{...amountField, value: preview.amount}} />
          {excessAmount > 0 && outstandingAmount > 0 && (
            <SwitchField
              label={customerPayment.keepAsCredit(format.formatMoney(excessAmount))}
              hint={customerPayment.keepAsCreditHint}
              value={keepAsCreditField.value}
              onChange={keepAsCredit => {
                keepAsCreditField.onChange(keepAsCredit);
                amountField.onChange(preview.amount);
              }}
            />
          )}
          {change > 0 && (
            <ValueRow emphasis="strong" color="success" label={payment.changeDue} value={format.formatMoney(change)} />
          )}
          {netAmount < outstandingAmount && (
            <ValueRow label={recordPayment.remaining} value={format.formatMoney(outstandingAmount - netAmount)} />
          )}
          {invoices.length > 1 && <MetaText numberOfLines={3} parts={[customerPayment.chooseHint]} />}
        </Card>
      }
      buttons={
        <Button
          isFlexible
          variant="commit"
          label={recordPayment.submit(format.formatMoney(netAmount))}
          isBusy={editor.isSaving}
          onPress={editor.save}
        />
      }
      listTitle={customerPayment.listTitle}
      listAccessory={
        <Chip label={customerPayment.oldestFirst} isSelected={docIds.length === 0} onPress={() => setDocIds([])} />
      }
      listProps={{
        list: toListState(invoices),
        getKey: invoice => invoice.id,
        getSummary,
        onPress: invoice => setDocIds(xor(docIds, [invoice.id])),
        empty: isListReliable
          ? {
              icon: 'check-circle-outline',
              tone: 'success',
              title: customerDetail.nothingUnpaidTitle,
              message: customerPayment.nothingUnpaidMessage,
            }
          : {
              icon: 'cloud-off-outline',
              tone: 'warning',
              title: customerPayment.unknownInvoicesTitle,
              message: customerPayment.unknownInvoicesMessage,
            },
      }}
    />
  );
}

export function CustomerPaymentSheet({route}: SheetScreenProps<'CustomerPayment'>): ReactElement {
  const {customerId, invoiceId} = route.params;
  const customerQuery = useRecord('customers', customerId);
  const invoicesQuery = useOpenInvoices(customerId);
  return (
    <QuerySheet title={recordPayment.title} query={customerQuery}>
      {customer => (
        <QuerySheet title={recordPayment.title} query={invoicesQuery}>
          {openInvoices => <PaymentForm customer={customer} openInvoices={openInvoices} invoiceId={invoiceId} />}
        </QuerySheet>
      )}
    </QuerySheet>
  );
}
