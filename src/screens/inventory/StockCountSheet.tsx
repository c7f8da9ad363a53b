import {useState, type ReactElement} from 'react';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {toChoices} from '../../components/Chip';
import {FieldRow} from '../../components/fields/Field';
import {SelectField} from '../../components/fields/SelectField';
import {ActionBar, QuerySheet, ScrollContent, Sheet} from '../../components/Sheet';
import {Skeleton} from '../../components/Skeleton';
import {counting, inventory} from '../../constants/strings/inventory';
import {putCountDraft, type CountDraft} from '../../database/countDraft';
import {useSession} from '../../hooks/contexts';
import {useAction} from '../../hooks/useAction';
import {useAssignedWarehouses} from '../../hooks/useLookups';
import {useWarehouseId} from '../../hooks/useSessionState';
import {useCategoryChoices} from '../../widgets/filterChips';
import {CountingSheet} from './CountingSheet';
import {useCountDraft, useSubmitCount} from './useCountDraft';

function CountStartSheet(): ReactElement {
  const {database, member} = useSession();
  const warehouses = useAssignedWarehouses() ?? [];
  const categoryChoices = useCategoryChoices();
  const [draft, setDraft] = useState<CountDraft>({warehouseId: useWarehouseId(), category: null});
  const start = useAction(counting.startAction, () =>
    database.transact(transaction => putCountDraft(transaction, member.userId, draft)),
  );
  return (
    <Sheet
      title={counting.title}
      background="surface"
      footer={
        <ActionBar>
          <Button isFlexible label={counting.start} isBusy={start.isRunning} onPress={start.run} />
        </ActionBar>
      }>
      <ScrollContent>
        <AppText color="textSecondary">{counting.introduction}</AppText>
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
