import type {CreditNote} from '@cratewell/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';

import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {DetailSheet} from '../../components/DetailSheet';
import {QuerySheet} from '../../components/Sheet';
import {IconRow, ValueRows} from '../../components/ValueRow';
import {accounts} from '../../constants/strings/accounts';
import {invoiceText} from '../../constants/strings/pos';
import {returns, salesDetail, salesKindNames} from '../../constants/strings/sales';
import {listCreditNoteTotals, renderCreditNote} from '../../documents/creditNoteDocument';
import {listPresentValues} from '../../format/LabelledValue';
import {useMemberName, useWarehouseName} from '../../hooks/useLookups';
import {useRecord} from '../../hooks/useQueries';
import {useFormat} from '../../hooks/useSessionState';
import type {SheetScreenProps} from '../../navigation/routes';
import {DocumentsAction, type DocumentChoice} from './DocumentsAction';
import {buildLineList} from './lineList';
import {CREDIT_NOTE_BADGE} from './salesRows';
import {SummaryCard} from './SummaryCard';

function CreditNoteDetail({creditNote}: {creditNote: CreditNote}): ReactElement {
  const navigation = useNavigation();
  const format = useFormat();
  const getWarehouseName = useWarehouseName();
  const getMemberName = useMemberName();
  const lines = creditNote.lines.map(line => ({
    ...line,
    note: line.tracksStock && (line.restock ? returns.restocked : returns.notRestocked),
  }));
  const details = listPresentValues({
    [invoiceText.date]: format.formatDateTime(creditNote.occurredAt),
    [salesKindNames.invoice]: creditNote.invoiceNumber,
    [salesDetail.warehouse]: getWarehouseName(creditNote.warehouseId),
    [salesDetail.createdBy]: getMemberName(creditNote.createdBy),
  });
  const documentChoice: DocumentChoice = {
    name: salesKindNames.creditNote,
    icon: 'file-undo-outline',
    render: business => renderCreditNote(creditNote, business, format),
  };
  return (
    <DetailSheet
      title={`${salesKindNames.creditNote} ${creditNote.number}`}
      actions={<DocumentsAction choices={[documentChoice]} />}
      summary={
        <SummaryCard
          document={creditNote}
          badge={CREDIT_NOTE_BADGE}
          totals={listCreditNoteTotals(creditNote, format)}
        />
      }
      details={
        <Card title={accounts.detailsTitle}>
          <ValueRows values={details} />
          {creditNote.note && <IconRow icon="note-text-outline" text={creditNote.note} />}
        </Card>
      }
      buttons={
        <Button
          isFlexible
          variant="outline"
          label={returns.viewInvoice}
          onPress={() => navigation.navigate('SalesDocDetail', {salesDocId: creditNote.invoiceId})}
        />
      }
      listTitle={salesDetail.lines(lines.length)}
      listProps={buildLineList(lines, format)}
    />
  );
}

export function CreditNoteDetailSheet({route}: SheetScreenProps<'CreditNoteDetail'>): ReactElement {
  return (
    <QuerySheet title={salesKindNames.creditNote} query={useRecord('creditNotes', route.params.creditNoteId)}>
      {creditNote => <CreditNoteDetail creditNote={creditNote} />}
    </QuerySheet>
  );
}
