import type {ReactElement} from 'react';

import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {QuerySheet} from '../../components/Sheet';
import {ValueRow} from '../../components/ValueRow';
import {counting, inventory} from '../../constants/strings/inventory';
import {getCountDraft} from '../../database/countDraft';
import {useNewId} from '../../hooks/useSubmitOperation';
import {useWarehouseName} from '../../hooks/useLookups';
import {useSessionQuery} from '../../hooks/useQueries';
import {previewCountDraft} from '../../sync/stockCounts';
import {CountReportSheet} from './CountReportSheet';
import {useSubmitCount} from './useCountDraft';

/** Shows a manager what their own count will change, before it is applied. */
export function CountPreviewSheet(): ReactElement {
  const getWarehouseName = useWarehouseName();
  const submitCount = useSubmitCount();
  // Read once for each opening: sending the count empties the draft while this sheet is still shown.
  const query = useSessionQuery(['countPreview', useNewId()], [], async session => {
    const draft = await getCountDraft(session.database, session.member.userId);
    return draft && {draft, report: await previewCountDraft(session, draft)};
  });
  return (
    <QuerySheet title={counting.title} query={query}>
      {({draft, report}) => (
        <CountReportSheet
          title={counting.countOf(draft.category)}
          query={{...query, data: report}}
          summary={
            <Card title={inventory.details}>
              <ValueRow label={inventory.warehouse} value={getWarehouseName(draft.warehouseId)} />
              <ValueRow label={counting.counted} value={inventory.productCount(report.lines.length)} />
            </Card>
          }
          buttons={
            <Button
              isFlexible
              variant="commit"
              label={counting.apply}
              isBusy={submitCount.isRunning}
              onPress={() => submitCount.run(draft, report.lines.length)}
            />
          }
        />
      )}
    </QuerySheet>
  );
}
