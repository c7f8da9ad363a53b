import type {ImportPlan, ImportRowStatus, PlannedRow} from '@cratewell/domain';
import {partition} from 'es-toolkit';
import {useMemo, useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {AppText} from '../../components/AppText';
import {Badge, type BadgeProps} from '../../components/Badge';
import {Card} from '../../components/Card';
import {DetailSheet} from '../../components/DetailSheet';
import {MetaText} from '../../components/MetaText';
import {PickerChip} from '../../components/PickerDialog';
import {Column} from '../../components/Stack';
import {ValueRow} from '../../components/ValueRow';
import {imports, plannedStatusNames, postedStatusNames} from '../../constants/strings/imports';
import {spacing, tones, type Tone} from '../../constants/theme';
import {toListState} from '../../hooks/useLists';
import {useFormat} from '../../hooks/useSessionState';
import {describeRow} from './describeRow';
import type {ImportDraft} from './importDraft';
import {getIssueTone, RowDialog} from './RowDialog';
import type {StepProps} from './useImportFlow';

const STATUS_TONES: Record<ImportRowStatus, Tone> = {
  create: 'success',
  update: 'info',
  unchanged: 'neutral',
  skipped: 'neutral',
  error: 'error',
};
const STATUSES = Object.keys(STATUS_TONES) as ImportRowStatus[];

type RowFilter = ImportRowStatus | 'all' | 'warning';

function matchesFilter(row: PlannedRow, filter: RowFilter): boolean {
  return filter === 'warning'
    ? row.line !== undefined && row.issues.length > 0
    : filter === 'all' || row.status === filter;
}

export interface PlanStepProps extends StepProps {
  draft: ImportDraft;
  plan: ImportPlan;
}

interface PlanSheetProps extends Omit<PlanStepProps, 'flow'> {
  isPosted: boolean;
  /** Shown above the totals. */
  children: ReactNode;
  buttons: ReactNode;
}

export function countWrittenRows({totals: {rowCounts}}: ImportPlan): number {
  return rowCounts.create + rowCounts.update;
}

/** Every row of a plan with its totals, before or after posting. Failed rows come first. */
export function PlanSheet({header, draft, plan, isPosted, children, buttons}: PlanSheetProps): ReactElement {
  const format = useFormat();
  const [filter, setFilter] = useState<RowFilter>('all');
  const [openRow, setOpenRow] = useState<PlannedRow | null>(null);
  const rows = useMemo(
    () =>
      partition(
        plan.rows.filter(row => matchesFilter(row, filter)),
        row => row.status === 'error',
      ).flat(),
    [plan, filter],
  );
  const {rowCounts, warningCount, openingQty, stockValue, openingDebt, openingCredit} = plan.totals;
  const statusNames = isPosted ? postedStatusNames : plannedStatusNames;
  const groups = [
    ...STATUSES.map(status => ({value: status, name: statusNames[status], rowCount: rowCounts[status]})),
    {value: 'warning' as const, name: imports.withWarnings, rowCount: warningCount},
  ].filter(({rowCount}) => rowCount > 0);

  const getName = (row: PlannedRow): string => describeRow(row, draft, format).name;
  const getBadge = ({status}: PlannedRow): BadgeProps => ({label: statusNames[status], tone: STATUS_TONES[status]});

  function formatAmount(row: PlannedRow): string | undefined {
    const {amount} = describeRow(row, draft, format);
    return amount === undefined ? undefined : format.formatMoney(amount);
  }

  function listDetails(row: PlannedRow): ReactNode[] {
    const issues = row.issues.map(({column, message}) => imports.issue(column, message)).join(' ');
    const issueText = issues && (
      <AppText size="caption" color={tones[getIssueTone(row)].color}>
        {issues}
      </AppText>
    );
    return [issueText, ...describeRow(row, draft, format).facts];
  }

  return (
    <>
      <DetailSheet<PlannedRow>
        {...header}
        buttons={buttons}
        summary={
          <>
            {children}
            <Card title={imports.fileSummary(draft.source.file.name, plan.rows.length)}>
              {groups.map(({value, name, rowCount}) => (
                <ValueRow
                  key={value}
                  label={name}
                  value={format.formatQty(rowCount)}
                  color={value === 'error' ? 'error' : 'text'}
                />
              ))}
              {plan.ignoredHeaders.length > 0 && (
                <AppText size="caption" color="textSecondary" numberOfLines={3}>
                  {imports.leftOutColumns(plan.ignoredHeaders)}
                </AppText>
              )}
            </Card>
            {openingQty + openingDebt + openingCredit > 0 && (
              <Card title={isPosted ? imports.postedTotalsTitle : imports.totalsTitle}>
                {openingQty > 0 ? (
                  <>
                    <ValueRow label={imports.openingQty} value={format.formatQty(openingQty)} />
                    <ValueRow emphasis="strong" label={imports.stockValue} value={format.formatMoney(stockValue)} />
                  </>
                ) : (
                  <>
                    <ValueRow label={imports.openingCredit} value={format.formatMoney(openingCredit)} />
                    <ValueRow emphasis="strong" label={imports.openingDebt} value={format.formatMoney(openingDebt)} />
                  </>
                )}
              </Card>
            )}
          </>
        }
        listTitle={imports.rows}
        listAccessory={
          <PickerChip<RowFilter>
            title={imports.rows}
            choices={[
              {value: 'all', label: imports.allRows},
              ...groups.map(({value, name, rowCount}) => ({value, label: imports.filterLabel(name, rowCount)})),
            ]}
            value={filter}
            onChange={setFilter}
            isSelected={filter !== 'all'}
          />
        }
        listProps={{
          list: toListState(rows),
          empty: {icon: 'table-row', title: imports.noRows},
          getKey: ({rowNumber}) => String(rowNumber),
          getSummary: row => ({
            title: getName(row),
            details: [imports.rowName(row.rowNumber), ...listDetails(row)],
            amount: formatAmount(row),
            badge: getBadge(row),
          }),
          columns: [
            {header: imports.row, width: 56, color: 'textSecondary', render: ({rowNumber}) => String(rowNumber)},
            {
              header: imports.record,
              render: row => (
                <Column gap="none" style={styles.nameCell}>
                  <AppText weight="medium" numberOfLines={2}>
                    {getName(row)}
                  </AppText>
                  <MetaText parts={listDetails(row)} numberOfLines={3} />
                </Column>
              ),
            },
            {header: imports.amountHeaders[draft.table.type], width: 100, isNumeric: true, render: formatAmount},
            {header: imports.status, width: 96, render: row => <Badge {...getBadge(row)} />},
          ],
          onPress: setOpenRow,
        }}
      />
      {openRow && <RowDialog row={openRow} headers={plan.headers} onClose={() => setOpenRow(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  nameCell: {maxWidth: '100%', paddingVertical: spacing.xs},
});
