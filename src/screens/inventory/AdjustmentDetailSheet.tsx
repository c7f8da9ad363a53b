import {
  calculateCost,
  getDocumentCostId,
  OPEN_ADJUSTMENT_STATUSES,
  QUERIES,
  roundQty,
  type StockAdjustment,
  type StockLine,
} from '@cratewell/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';

import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {FieldRow} from '../../components/fields/Field';
import {HeaderAction} from '../../components/Header';
import {Notice} from '../../components/Notice';
import {ActionBar, QuerySheet, ScrollContent, Sheet} from '../../components/Sheet';
import {IconRow, ValueRow} from '../../components/ValueRow';
import {adjusting, adjustmentReasonNames, counting, inventory, movementNames} from '../../constants/strings/inventory';
import {reviews} from '../../constants/strings/reviews';
import {findRecord, queryRecords} from '../../database/records';
import {useAction} from '../../hooks/useAction';
import {useNewId, useSubmitOperation} from '../../hooks/useSubmitOperation';
import {useMemberName, useWarehouseName} from '../../hooks/useLookups';
import {useLocalQuery, useRecord, useSessionQuery} from '../../hooks/useQueries';
import {useAccess, useFormat} from '../../hooks/useSessionState';
import type {SheetScreenProps} from '../../navigation/routes';
import {requestConfirmation, showToast} from '../../store/overlays';
import {readCountReport} from '../../sync/stockCounts';
import {getAdjustmentBadge, mergeParts} from './adjustmentRows';
import {CountReportSheet, getChangeColor} from './CountReportSheet';
import {useOnHand} from './useOnHand';

function DetailsCard({adjustment}: {adjustment: StockAdjustment}): ReactElement {
  const format = useFormat();
  const getMemberName = useMemberName();
  const getWarehouseName = useWarehouseName();
  const {line, reason, productCount, reviewedBy, note} = adjustment;
  return (
    <Card title={inventory.details} accessory={<Badge {...getAdjustmentBadge(adjustment)} />}>
      {line ? (
        <ValueRow label={inventory.reason} value={adjustmentReasonNames[reason]} />
      ) : (
        <ValueRow label={counting.counted} value={inventory.productCount(productCount)} />
      )}
      <ValueRow label={inventory.warehouse} value={getWarehouseName(adjustment.warehouseId)} />
      <ValueRow label={inventory.madeBy} value={getMemberName(adjustment.userId)} />
      <ValueRow label={inventory.date} value={format.formatDateTime(adjustment.occurredAt)} />
      {reviewedBy !== null && <ValueRow label={reviews.decidedBy} value={getMemberName(reviewedBy)} />}
      {note !== null && <IconRow icon="note-text-outline" text={note} />}
    </Card>
  );
}

/** Returns Reject and Approve while the adjustment waits for this member, and false otherwise. */
function useDecisionButtons({id, status, changeSeq}: StockAdjustment): ReactNode {
  const navigation = useNavigation();
  const submitOperation = useSubmitOperation();
  const canReview = useAccess()('review');
  const {run, isRunning} = useAction(reviews.decideAction, async (approved: boolean) => {
    const question = approved
      ? {title: reviews.approveTitle, message: reviews.approveMessage, confirmLabel: reviews.approve}
      : {title: reviews.rejectTitle, message: reviews.rejectMessage, confirmLabel: reviews.reject, isDestructive: true};
    if (await requestConfirmation(question)) {
      await submitOperation('reviewAdjustment', {id, approved});
      if (navigation.isFocused()) {
        navigation.goBack();
      }
      showToast(approved ? reviews.approved : reviews.rejected);
    }
  });

  const isAwaitingDecision = canReview && changeSeq > 0 && OPEN_ADJUSTMENT_STATUSES.includes(status);
  // A partly applied count can only be finished.
  const canReject = status === 'pending';
  return (
    isAwaitingDecision && (
      <>
        {canReject && (
          <Button
            isFlexible
            variant="outline"
            label={reviews.reject}
            isDisabled={isRunning}
            onPress={() => run(false)}
          />
        )}
        <Button isFlexible variant="commit" label={reviews.approve} isBusy={isRunning} onPress={() => run(true)} />
      </>
    )
  );
}

function SingleAdjustmentSheet({adjustment, line}: {adjustment: StockAdjustment; line: StockLine}): ReactElement {
  const {navigate} = useNavigation();
  const format = useFormat();
  const buttons = useDecisionButtons(adjustment);
  const {id, status, warehouseId} = adjustment;
  const {productId, qty} = line;
  const onHand = useOnHand([productId], warehouseId)(productId);
  const hasPostedCost = useAccess()('viewCost') && status === 'applied';
  const postedCost = useRecord('documentCosts', hasPostedCost ? getDocumentCostId('stockAdjustments', id) : null).data;
  const currentCost = useRecord('productCosts', status === 'pending' ? productId : null).data;
  const value = postedCost ? 0 - postedCost.totalCost : currentCost && calculateCost(qty, currentCost.avgCostScaled);
  return (
    <Sheet
      title={movementNames.adjust}
      actions={
        <HeaderAction
          icon="package-variant-closed"
          label={reviews.viewProduct}
          onPress={() => navigate('ProductDetail', {productId})}
        />
      }
      footer={buttons && <ActionBar>{buttons}</ActionBar>}>
      <ScrollContent>
        <FieldRow>
          <Card title={line.name}>
            <AppText size="display" weight="bold" color={getChangeColor(qty)}>
              {format.formatSignedQty(qty)}
              <AppText color="textSecondary">{` ${line.unit}`}</AppText>
            </AppText>
            {typeof value === 'number' && <ValueRow label={inventory.value} value={format.formatMoney(value)} />}
            {status === 'pending' && onHand !== undefined && (
              <>
                <ValueRow label={adjusting.onHandNow} value={format.formatQty(onHand)} />
                <ValueRow label={adjusting.onHandAfter} value={format.formatQty(roundQty(onHand + qty))} />
              </>
            )}
          </Card>
          <DetailsCard adjustment={adjustment} />
        </FieldRow>
      </ScrollContent>
    </Sheet>
  );
}

function SentCountSheet({count, parts}: {count: StockAdjustment; parts: StockAdjustment[]}): ReactElement {
  const arrivedParts = parts.filter(part => part.changeSeq > 0);
  const query = useSessionQuery(
    ['countReport', useNewId(), arrivedParts.map(part => `${part.id}/${part.status}`)],
    ['connection'],
    session => readCountReport(session, arrivedParts),
    {keepsPreviousData: true},
  );
  return (
    <CountReportSheet
      title={counting.countOf(count.category)}
      query={query}
      buttons={useDecisionButtons(count)}
      summary={
        <>
          {count.partCount !== null && parts.length < count.partCount && (
            <Notice tone="warning" message={counting.missingParts(parts.length, count.partCount)} />
          )}
          <DetailsCard adjustment={count} />
        </>
      }
    />
  );
}

export function AdjustmentDetailSheet({route}: SheetScreenProps<'AdjustmentDetail'>): ReactElement {
  const {adjustmentId} = route.params;
  const query = useLocalQuery(['adjustmentParts', adjustmentId], ['stockAdjustments'], async sql => {
    const record = await findRecord(sql, 'stockAdjustments', adjustmentId);
    const countId = record?.countId;
    const parts = countId ? await queryRecords(sql, QUERIES.stockAdjustmentsByTime({where: {countId}})) : [];
    return record && {adjustment: mergeParts(parts)[0] ?? record, parts};
  });
  return (
    <QuerySheet title={movementNames.adjust} query={query}>
      {({adjustment, parts}) =>
        adjustment.line ? (
          <SingleAdjustmentSheet adjustment={adjustment} line={adjustment.line} />
        ) : (
          <SentCountSheet count={adjustment} parts={parts} />
        )
      }
    </QuerySheet>
  );
}
