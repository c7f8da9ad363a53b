import {
  type CollectionName,
  OPEN_ADJUSTMENT_STATUSES,
  QUERIES,
  type ReviewItem,
  type StockAdjustment,
} from '@cratewell/domain';
import {useState, type ReactElement} from 'react';

import {Button} from '../../components/Button';
import {Dialog} from '../../components/Dialog';
import {Notice} from '../../components/Notice';
import {SectionTabs} from '../../components/SectionTabs';
import {ValueRow} from '../../components/ValueRow';
import {inventory, stockHistory} from '../../constants/strings/inventory';
import {explainFlags, flagNames, reviews} from '../../constants/strings/reviews';
import {operationNames, sync} from '../../constants/strings/shell';
import type {SqlReader} from '../../database/Database';
import {queryRecords} from '../../database/records';
import {useAction} from '../../hooks/useAction';
import {useIsScreenFocused} from '../../hooks/useIsScreenFocused';
import {useSubmitOperation} from '../../hooks/useSubmitOperation';
import {toListState} from '../../hooks/useLists';
import {useMemberName} from '../../hooks/useLookups';
import {useLocalQuery} from '../../hooks/useQueries';
import {useFormat} from '../../hooks/useSessionState';
import {type RowDefinition, toDecisions, useAdjustmentRows} from './adjustmentRows';
import {TabbedListSheet} from './TabbedListSheet';
import {useOpenDocument} from './useOpenDocument';

const TABS = ['adjustments', 'counts', 'flagged'] as const;

/** The collection of the document that each queued operation writes. */
const DOCUMENT_COLLECTIONS: Partial<Record<string, CollectionName>> = {
  postSale: 'salesDocs',
  saveSalesOrder: 'salesDocs',
  saveCustomer: 'customers',
  recordCustomerPayment: 'payments',
  adjustStock: 'stockAdjustments',
  postStockCount: 'stockAdjustments',
  transferStock: 'stockTransfers',
  receivePurchaseOrder: 'goodsReceipts',
  saveExpense: 'expenses',
  openShift: 'shifts',
  recordCashMovement: 'shifts',
  closeShift: 'shifts',
};

interface OpenReviews {
  adjustments: StockAdjustment[];
  counts: StockAdjustment[];
  flagged: ReviewItem[];
}

async function readOpenReviews(sql: SqlReader): Promise<OpenReviews> {
  const parts = await queryRecords(sql, QUERIES.stockAdjustmentsByTime({where: {status: OPEN_ADJUSTMENT_STATUSES}}));
  const decisions = toDecisions(parts);
  return {
    adjustments: decisions.filter(({countId}) => countId === null),
    counts: decisions.filter(({countId}) => countId !== null),
    flagged: await queryRecords(sql, QUERIES.reviewItemsByTime({where: {status: 'open'}})),
  };
}

function getTitle({op, number}: ReviewItem): string {
  const names: Partial<Record<string, string>> = operationNames;
  return [names[op] ?? sync.otherChange, number].filter(Boolean).join(' ');
}

function listFlagNames({flags}: ReviewItem): string {
  return flags.map(flag => flagNames[flag]).join(', ');
}

function FlaggedDialog({item, onClose}: {item: ReviewItem; onClose(): void}): ReactElement {
  const format = useFormat();
  const getMemberName = useMemberName();
  const submitOperation = useSubmitOperation();
  const collection = DOCUMENT_COLLECTIONS[item.op];
  const openDocument = useOpenDocument();
  const resolveItem = useAction(reviews.markAction, async () => {
    await submitOperation('resolveReviewItem', {id: item.id});
    onClose();
  });
  return (
    <Dialog
      title={getTitle(item)}
      onClose={onClose}
      actions={
        <>
          {collection && (
            <Button
              isFlexible
              variant="outline"
              label={reviews.open}
              onPress={() => openDocument(collection, item.documentId)}
            />
          )}
          <Button isFlexible label={reviews.markReviewed} isBusy={resolveItem.isRunning} onPress={resolveItem.run} />
        </>
      }>
      {explainFlags(item, format).map(message => (
        <Notice key={message} tone="warning" message={message} />
      ))}
      <ValueRow label={inventory.madeBy} value={getMemberName(item.userId)} />
      <ValueRow label={reviews.deviceTime} value={format.formatDateTime(item.occurredAt)} />
      <ValueRow label={reviews.serverTime} value={format.formatDateTime(item.createdAt)} />
      <ValueRow label={reviews.amount} value={format.formatMoney(item.amount)} />
    </Dialog>
  );
}

function useFlaggedRows(onPress: (item: ReviewItem) => void): RowDefinition<ReviewItem> {
  const format = useFormat();
  const getMemberName = useMemberName();
  const formatTime = ({occurredAt}: ReviewItem): string => format.formatDateTime(occurredAt);
  const formatAmount = ({amount}: ReviewItem): string => format.formatMoney(amount);
  return {
    rowProps: {
      getKey: ({id}) => id,
      onPress,
      getSummary: item => ({
        title: getTitle(item),
        details: [listFlagNames(item), formatTime(item), getMemberName(item.userId)],
        amount: formatAmount(item),
      }),
      columns: [
        {header: inventory.date, width: 176, render: formatTime},
        {header: stockHistory.entry, weight: 'medium', render: getTitle},
        {header: reviews.problem, weight: 'medium', color: 'warning', render: listFlagNames},
        {header: inventory.madeBy, width: 140, render: item => getMemberName(item.userId)},
        {header: reviews.amount, width: 110, isNumeric: true, weight: 'bold', render: formatAmount},
      ],
    },
    exportColumns: [
      {header: inventory.date, type: 'text', getValue: formatTime},
      {header: stockHistory.entry, type: 'text', getValue: getTitle},
      {header: reviews.problem, type: 'text', getValue: item => explainFlags(item, format).join(' ')},
      {header: inventory.madeBy, type: 'text', getValue: item => getMemberName(item.userId)},
      {header: reviews.amount, type: 'money', getValue: item => item.amount},
    ],
  };
}

export function ReviewsSheet(): ReactElement {
  const [chosenTab, setChosenTab] = useState<(typeof TABS)[number] | null>(null);
  const [openedItem, setOpenedItem] = useState<ReviewItem | null>(null);
  // The dialog is hidden while the document that it opened is in front, and shows again for Mark reviewed.
  const isScreenFocused = useIsScreenFocused();
  const adjustmentRows = useAdjustmentRows();
  const flaggedRows = useFlaggedRows(setOpenedItem);
  const query = useLocalQuery(['openReviews'], ['stockAdjustments', 'reviewItems'], readOpenReviews);
  const {data} = query;
  const tab = chosenTab ?? TABS.find(name => data?.[name].length) ?? 'adjustments';
  const choices = TABS.map(name => ({value: name, label: reviews.tab(reviews[name], data?.[name].length ?? 0)}));
  const listProps = {
    title: reviews.title,
    tabName: reviews[tab],
    tabs: <SectionTabs choices={choices} value={tab} onChange={setChosenTab} />,
    empty: {icon: 'check', tone: 'success', title: reviews.emptyTitle, message: reviews.emptyMessages[tab]} as const,
  };
  return (
    <>
      {tab === 'flagged' ? (
        <TabbedListSheet {...listProps} list={toListState(data?.flagged, query)} rows={flaggedRows} />
      ) : (
        <TabbedListSheet {...listProps} list={toListState(data?.[tab], query)} rows={adjustmentRows} />
      )}
      {openedItem && isScreenFocused && <FlaggedDialog item={openedItem} onClose={() => setOpenedItem(null)} />}
    </>
  );
}
