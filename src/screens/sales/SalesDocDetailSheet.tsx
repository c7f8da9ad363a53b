import {sumReturnedQty, type SalesDoc} from '@cratewell/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';

import {ActionMenu} from '../../components/ActionMenu';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {DetailSheet} from '../../components/DetailSheet';
import {Notice} from '../../components/Notice';
import {QuerySheet} from '../../components/Sheet';
import {IconRow, ValueRows} from '../../components/ValueRow';
import {accounts} from '../../constants/strings/accounts';
import {common} from '../../constants/strings/common';
import {invoiceText} from '../../constants/strings/pos';
import {salesDetail, salesDocuments, salesKindNames, salesList} from '../../constants/strings/sales';
import {listDocumentTotals, listInvoiceTotals, renderInvoice} from '../../documents/invoiceDocument';
import {renderDeliveryNote, renderOrderConfirmation, renderPickList} from '../../documents/orderDocuments';
import {renderReceipt} from '../../documents/receiptDocument';
import type {Formatter} from '../../format/Formatter';
import {listPresentValues} from '../../format/LabelledValue';
import {isAwaitingSync} from '../../format/salesDocs';
import {useMemberName, useWarehouseName} from '../../hooks/useLookups';
import {useRecord} from '../../hooks/useQueries';
import {useFormat} from '../../hooks/useSessionState';
import type {SheetScreenProps} from '../../navigation/routes';
import {DocumentsAction, type DocumentChoice} from './DocumentsAction';
import {buildLineList} from './lineList';
import {RelatedCard} from './RelatedCard';
import {getSalesDocBadge} from './salesRows';
import {SummaryCard} from './SummaryCard';
import {useInvoiceActivity} from './useInvoiceActivity';
import {useSalesDocActions} from './useSalesDocActions';

function listDocumentChoices(document: SalesDoc, format: Formatter, warehouseName: string): DocumentChoice[] {
  const {kind, status, tenders} = document;
  const isShipped = kind === 'invoice' || status === 'confirmed';
  const choices: (DocumentChoice | false)[] = [
    kind === 'invoice' && {
      name: salesKindNames.invoice,
      icon: 'file-document-outline',
      render: business => renderInvoice(document, business, format),
    },
    kind === 'order' && {
      name: salesDocuments.orderConfirmation,
      icon: 'file-check-outline',
      render: business => renderOrderConfirmation(document, business, format),
    },
    isShipped && {
      name: salesDocuments.pickList,
      icon: 'clipboard-list-outline',
      render: business => renderPickList(document, business, format, warehouseName),
    },
    isShipped && {
      name: salesDocuments.deliveryNote,
      icon: 'truck-outline',
      render: business => renderDeliveryNote(document, business, format),
    },
    tenders.length > 0 && {
      name: salesDetail.receipt,
      icon: 'receipt-text-outline',
      render: business => renderReceipt(document, business, format),
    },
  ];
  return choices.filter(choice => choice !== false);
}

function SalesDocDetail({document}: {document: SalesDoc}): ReactElement {
  const navigation = useNavigation();
  const format = useFormat();
  const warehouseName = useWarehouseName()(document.warehouseId);
  const getMemberName = useMemberName();
  const isOrder = document.kind === 'order';
  const activityQuery = useInvoiceActivity(document.id, {isEnabled: !isOrder});
  const {buttons, menuItems, overrideDialog} = useSalesDocActions(document);

  const returnedLines = activityQuery.data?.creditNotes.flatMap(creditNote => creditNote.lines) ?? [];
  const lines = document.lines.map((line, lineIndex) => {
    const returnedQty = sumReturnedQty(returnedLines, lineIndex);
    return {...line, note: returnedQty > 0 && salesDetail.returnedQty(format.formatQty(returnedQty))};
  });
  const details = listPresentValues({
    [invoiceText.date]: format.formatDateTime(document.occurredAt),
    [invoiceText.dueDate]: document.dueDate && format.formatDate(document.dueDate),
    [invoiceText.orderNumber]: document.orderNumber,
    [salesDetail.customerReference]: document.customerReference,
    [invoiceText.reference]: document.shortReference,
    [salesDetail.warehouse]: warehouseName,
    [salesDetail.createdBy]: getMemberName(document.createdBy),
  });

  return (
    <DetailSheet
      title={[salesKindNames[document.kind], document.number].filter(Boolean).join(' ')}
      actions={
        <>
          <DocumentsAction choices={listDocumentChoices(document, format, warehouseName)} />
          <ActionMenu variant="header" items={menuItems} />
          {overrideDialog}
        </>
      }
      summary={
        <>
          {isAwaitingSync(document) && (
            <Notice
              tone="warning"
              icon="cloud-upload-outline"
              message={salesDetail.pendingNotice}
              actions={[{label: salesDetail.viewQueue, onPress: () => navigation.navigate('SyncQueue')}]}
            />
          )}
          <SummaryCard
            document={document}
            badge={getSalesDocBadge(document, format.getToday())}
            totals={isOrder ? listDocumentTotals(document, format) : listInvoiceTotals(document, format)}
          />
        </>
      }
      details={
        <>
          {activityQuery.isError && (
            <Notice
              tone="error"
              message={salesDetail.relatedUnavailable}
              actions={[{label: common.retry, onPress: () => void activityQuery.refetch()}]}
            />
          )}
          <RelatedCard document={document} activity={activityQuery.data} />
          <Card title={accounts.detailsTitle}>
            <ValueRows values={details} />
            {document.note && <IconRow icon="note-text-outline" text={document.note} />}
          </Card>
        </>
      }
      buttons={buttons.length > 0 && buttons.map(button => <Button key={button.label} isFlexible {...button} />)}
      listTitle={salesDetail.lines(lines.length)}
      listProps={buildLineList(lines, format)}
    />
  );
}

export function SalesDocDetailSheet({route}: SheetScreenProps<'SalesDocDetail'>): ReactElement {
  return (
    <QuerySheet title={salesList.title} query={useRecord('salesDocs', route.params.salesDocId)}>
      {document => <SalesDocDetail document={document} />}
    </QuerySheet>
  );
}
