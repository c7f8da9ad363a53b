import {useNavigation} from '@react-navigation/native';
import {useRef, useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {ChoiceChips} from '../../components/Chip';
import {DataList} from '../../components/DataList';
import {ExportMenu} from '../../components/ExportMenu';
import {FilterStrip} from '../../components/FilterStrip';
import {ProgressBar} from '../../components/ProgressBar';
import {ScanField, type ScanFieldHandle} from '../../components/ScanField';
import {ActionBar, Sheet} from '../../components/Sheet';
import {Column} from '../../components/Stack';
import {common} from '../../constants/strings/common';
import {adjusting, counting, inventory} from '../../constants/strings/inventory';
import {
  countCountLines,
  deleteCountDraft,
  deleteCountLines,
  listCountedRows,
  listUncountedRows,
  putCountLines,
  searchCountRows,
  type CountDraft,
  type CountRow,
} from '../../database/countDraft';
import {useSession} from '../../hooks/contexts';
import {useAction, type Action} from '../../hooks/useAction';
import {useLocalList} from '../../hooks/useLists';
import {useWarehouseName} from '../../hooks/useLookups';
import {useLocalQuery} from '../../hooks/useQueries';
import {useScanHandler} from '../../hooks/useScanHandler';
import {useAccess, useFormat} from '../../hooks/useSessionState';
import {requestConfirmation, showToast} from '../../store/overlays';
import {SearchChip} from '../../widgets/filterChips';
import {COUNT_EXPORT_COLUMNS, getCountSummary, listCountColumns} from './countColumns';
import {CountLineDialog} from './CountLineDialog';
import {getChoiceUnits, requireTrackedStock} from './stockChoices';
import {getCountScope, useCountScopeSize} from './useCountDraft';

interface CountingSheetProps {
  draft: CountDraft;
  submitCount: Action<[CountDraft, number]>;
}

/** A count in progress. It never shows the book figure, and every entry is on disk at once. */
export function CountingSheet({draft, submitCount}: CountingSheetProps): ReactElement {
  const navigation = useNavigation();
  const {database, member} = useSession();
  const {userId} = member;
  const {category} = draft;
  const format = useFormat();
  const canReview = useAccess()('review');
  const warehouseName = useWarehouseName()(draft.warehouseId);
  const scanFieldRef = useRef<ScanFieldHandle>(null);
  const [typedText, setTypedText] = useState('');
  const [submittedText, setSubmittedText] = useState('');
  const text = typedText || submittedText;
  const [showsCounted, setShowsCounted] = useState(false);
  const [editedRow, setEditedRow] = useState<CountRow | null>(null);

  const scope = getCountScope(category);
  const list = useLocalList(
    ['countRows', userId, category, text, showsCounted],
    ['settings', 'products'],
    (sql, page) => {
      if (text !== '') {
        return searchCountRows(sql, userId, {...scope, isActiveOnly: false, text}, page);
      }
      return showsCounted ? listCountedRows(sql, userId, page) : listUncountedRows(sql, userId, scope, page);
    },
  );
  const {data: countedCount = 0} = useLocalQuery(['countedCount', userId], ['settings'], sql =>
    countCountLines(sql, userId),
  );
  const productCount = Math.max(useCountScopeSize(category) ?? 0, countedCount);

  function saveLine(productId: string, countedQty: number | null, options?: {isAdded: boolean}): Promise<void> {
    const countedAt = new Date().toISOString();
    return database.transact(transaction =>
      countedQty === null
        ? deleteCountLines(transaction, userId, [productId])
        : putCountLines(transaction, userId, [{productId, countedQty, countedAt}], options),
    );
  }

  const saveTypedLine = useAction(counting.saveAction, async (productId: string, countedQty: number | null) => {
    await saveLine(productId, countedQty);
    scanFieldRef.current?.clear();
    setSubmittedText('');
  });

  const countProduct = requireTrackedStock(async ({product, packId}, qty) => {
    if (category !== null && product.category !== category) {
      showToast(counting.outsideCategory(product.name, category));
    } else {
      await saveLine(product.id, getChoiceUnits({product, packId}, qty), {isAdded: true});
      setSubmittedText('');
      setShowsCounted(true);
    }
  });
  const handleScan = useScanHandler(countProduct, {allowsInactive: true, onSearch: setSubmittedText});

  const discardCount = useAction(counting.saveAction, async () => {
    const question = {title: counting.discardTitle, message: counting.discardMessage, confirmLabel: common.discard};
    if (countedCount === 0 || (await requestConfirmation({...question, isDestructive: true}))) {
      await database.transact(transaction => deleteCountDraft(transaction, userId));
    }
  });

  const progress = counting.progress(countedCount, productCount);
  return (
    <Sheet
      title={counting.countIn(warehouseName, category)}
      actions={
        <ExportMenu
          variant="header"
          list={list}
          table={{title: counting.title, subtitle: warehouseName, columns: COUNT_EXPORT_COLUMNS}}
          items={[{label: counting.discard, icon: 'trash-can-outline', isDestructive: true, onPress: discardCount.run}]}
        />
      }
      footer={
        <ActionBar>
          <Column gap="xs" style={styles.progress}>
            <AppText size="caption" weight="medium" color="textSecondary">
              {progress}
            </AppText>
            <ProgressBar fraction={countedCount / productCount} label={progress} />
          </Column>
          <Button
            isFlexible
            variant={canReview ? 'primary' : 'commit'}
            label={canReview ? counting.review : adjusting.submit}
            isDisabled={countedCount === 0}
            onPress={() => (canReview ? navigation.navigate('CountPreview') : submitCount.run(draft, countedCount))}
          />
        </ActionBar>
      }>
      <FilterStrip
        search={
          <ScanField
            ref={scanFieldRef}
            placeholder={inventory.shortSearchPlaceholder}
            onChange={setTypedText}
            onSubmit={handleScan}
          />
        }
        filters={
          submittedText !== '' && typedText === '' ? (
            <SearchChip text={submittedText} onClear={() => setSubmittedText('')} />
          ) : (
            <ChoiceChips
              choices={[
                {value: false, label: counting.remainingChip},
                {value: true, label: counting.countedChip(countedCount)},
              ]}
              value={showsCounted}
              onChange={setShowsCounted}
            />
          )
        }
      />
      <DataList<CountRow>
        list={list}
        getKey={({product}) => product.id}
        getSummary={row => getCountSummary(row, format)}
        columns={listCountColumns(format)}
        onPress={setEditedRow}
        isFiltered={text !== ''}
        empty={
          showsCounted
            ? {icon: 'barcode-scan', title: counting.nothingCountedTitle, message: counting.nothingCountedMessage}
            : {icon: 'check', tone: 'success', title: counting.allCountedTitle}
        }
      />
      {editedRow && (
        <CountLineDialog
          row={editedRow}
          onSave={countedQty => saveTypedLine.run(editedRow.product.id, countedQty)}
          onClose={() => setEditedRow(null)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  progress: {flexGrow: 1, flexBasis: 140},
});
