import {useState, type ReactElement} from 'react';

import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {toChoices} from '../../components/Chip';
import {FieldRow} from '../../components/fields/Field';
import {SelectField} from '../../components/fields/SelectField';
import {Notice} from '../../components/Notice';
import {ActionBar, QuerySheet, ScrollContent, Sheet} from '../../components/Sheet';
import {Skeleton} from '../../components/Skeleton';
import {IconRow, ValueRow} from '../../components/ValueRow';
import {counting, inventory} from '../../constants/strings/inventory';
import {putCountDraft, type CountDraft} from '../../database/countDraft';
import {useSession} from '../../hooks/contexts';
import {useAction} from '../../hooks/useAction';
import {useAssignedWarehouses} from '../../hooks/useLookups';
import {useAccess, useWarehouseId} from '../../hooks/useSessionState';
import {useCategoryChoices} from '../../widgets/filterChips';
import {CountingSheet} from './CountingSheet';
import {useCountDraft, useCountScopeSize, useSubmitCount} from './useCountDraft';

function CountStartSheet(): ReactElement {
  const {database, member} = useSession();
  const warehouses = useAssignedWarehouses() ?? [];
  const categoryChoices = useCategoryChoices();
  const [draft, setDraft] = useState<CountDraft>({warehouseId: useWarehouseId(), category: null});
  const productCount = useCountScopeSize(draft.category);
  const canApply = useAccess()('review');
  const startCount = useAction(counting.startAction, () =>
    database.transact(transaction => putCountDraft(transaction, member.userId, draft)),
  );
  return (
    <Sheet
      title={counting.title}

      footer={
        <ActionBar>
          <Button
            isFlexible
            label={counting.start}
            isDisabled={productCount === 0}
            isBusy={startCount.isRunning}
            onPress={startCount.run}
          />
        </ActionBar>
      }>
      <ScrollContent>
        <Card title={counting.scopeTitle}>
          <FieldRow>
            <SelectField
              label={inventory.warehouse}
              choices={toChoices(warehouses)}
              value={draft.warehouseId}
              onChange={warehouseId => setDraft({...draft, warehouseId})}
            />
            <SelectField
              label={inventory.category}
              choices={categoryChoices}
              value={draft.category}
              onChange={category => setDraft({...draft, category})}
            />
          </FieldRow>
          {productCount === 0 ? (
            <Notice tone="info" message={counting.nothingInScope} />
          ) : (
            <ValueRow
              emphasis="strong"
              label={counting.inScope}
              value={productCount ? inventory.productCount(productCount) : ''}
            />
          )}
        </Card>
        <Card title={counting.stepsTitle}>
          <IconRow icon="barcode-scan" text={counting.scanStep} />
          <IconRow icon="pause-circle-outline" text={counting.pauseStep} />
          <IconRow icon="clipboard-check-outline" text={canApply ? counting.applyStep : counting.approvalStep} />
        </Card>
      </ScrollContent>
    </Sheet>
  );
}

/** Starts a count, or resumes the one that the member left on this device. */
export function StockCountSheet(): ReactElement {
  const submitCount = useSubmitCount();
  return (
    <QuerySheet title={counting.title} query={useCountDraft()}>
      {({draft}) =>
        draft ? (
          <CountingSheet draft={draft} submitCount={submitCount} />
        ) : submitCount.isRunning ? (
          <Sheet title={counting.title}>
            <Skeleton />
          </Sheet>
        ) : (
          <CountStartSheet />
        )
      }
    </QuerySheet>
  );
}
