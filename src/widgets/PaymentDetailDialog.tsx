import {isPaymentReversed, QUERIES, type Payment} from '@cratewell/domain';
import {sumBy} from 'es-toolkit';
import type {ReactElement} from 'react';

import {ListStatus} from '../components/DataList';
import {MetaText} from '../components/MetaText';
import {Notice} from '../components/Notice';
import {ValueRow} from '../components/ValueRow';
import {paymentReversal} from '../constants/strings/accounts';
import {paymentMethodNames, states} from '../constants/strings/common';
import {paymentDetail} from '../constants/strings/customers';
import {salesKindNames} from '../constants/strings/sales';
import {useSubmitOperation} from '../hooks/useSubmitOperation';
import {toListState} from '../hooks/useLists';
import {useMemberName} from '../hooks/useLookups';
import {useOpenShiftId} from '../hooks/useOpenShiftId';
import {getServerTopics, useSessionQuery} from '../hooks/useQueries';
import {useAccess, useFormat} from '../hooks/useSessionState';
import {readPage} from '../sync/remoteReads';
import {ReversalDialog} from './ReversalDialog';

const MAX_PART_COUNT = 1000;

function describePart({docId, docNumber}: Payment): string {
  return docId ? (docNumber ?? salesKindNames.openingBalance) : paymentDetail.keptAsCredit;
}

/** One customer payment and the invoices that it settled. A manager can reverse it. */
export function PaymentDetailDialog({groupId, onClose}: {groupId: string; onClose(): void}): ReactElement {
  const format = useFormat();
  const can = useAccess();
  const getMemberName = useMemberName();
  const submitOperation = useSubmitOperation();
  const shiftId = useOpenShiftId();
  const query = useSessionQuery(['paymentGroup', groupId], getServerTopics('payments'), session =>
    readPage(session, QUERIES.paymentsByTime({where: {groupId}}), {limit: MAX_PART_COUNT}),
  );
  const payments = query.data?.items ?? [];
  const parts = payments.filter(payment => payment.kind === 'collection').reverse();
  const [firstPart] = parts;
  const amountText = format.formatMoney(sumBy(parts, part => part.amount));
  const isReversed = isPaymentReversed(payments);
  const isReversible = firstPart !== undefined && !isReversed && can('reversePayments');

  const content = (
    <>
      {firstPart ? (
        <>
          <ValueRow emphasis="grand" label={paymentMethodNames[firstPart.method]} value={amountText} />
          <MetaText parts={[format.formatDateTime(firstPart.at), getMemberName(firstPart.updatedBy)]} />
          {parts.map(part => (
            <ValueRow key={part.id} label={describePart(part)} value={format.formatMoney(part.amount)} />
          ))}
        </>
      ) : (
        <ListStatus
          list={{...toListState(query.data?.items, query), isFromCache: query.data?.isFromCache ?? false}}
          empty={{icon: 'file-search-outline', title: states.notFoundTitle, message: states.notFoundMessage}}
        />
      )}
      {isReversed && <Notice tone="warning" message={paymentDetail.reversedNotice} />}
    </>
  );
  return (
    <ReversalDialog
      text={paymentReversal}
      amountText={amountText}
      submit={reason => submitOperation('reverseCustomerPayment', {id: groupId, reason, shiftId})}
      details={{title: paymentDetail.title, content, isReversible}}
      onClose={onClose}
    />
  );
}
