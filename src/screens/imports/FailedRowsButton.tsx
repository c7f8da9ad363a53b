import {createFailedRowsFile} from '@cratewell/domain';
import type {ReactElement} from 'react';

import {Button} from '../../components/Button';
import {imports, importTypes} from '../../constants/strings/imports';
import {toSpreadsheetFile} from '../../documents/spreadsheet';
import {useServices} from '../../hooks/contexts';
import {useAction} from '../../hooks/useAction';
import type {PlanStepProps} from './PlanSheet';

export function FailedRowsButton({draft, plan}: Pick<PlanStepProps, 'draft' | 'plan'>): ReactElement {
  const {files} = useServices();
  const shareFailedRows = useAction(imports.failedRowsAction, async () => {
    const title = imports.failedRowsName(importTypes[draft.table.type].name);
    await files.shareFile(toSpreadsheetFile(title, createFailedRowsFile(plan)));
  });
  return (
    <Button
      variant="tonal"
      icon="file-table-outline"
      label={imports.getFailedRows}
      isBusy={shareFailedRows.isRunning}
      onPress={shareFailedRows.run}
    />
  );
}
