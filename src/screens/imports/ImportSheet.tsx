import {useState, type ReactElement} from 'react';

import {imports, importTypes} from '../../constants/strings/imports';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import type {SheetScreenProps} from '../../navigation/routes';
import {ColumnsStep} from './ColumnsStep';
import {FileStep} from './FileStep';
import type {ImportTarget} from './importDraft';
import {PreviewStep} from './PreviewStep';
import {ResultStep} from './ResultStep';
import {StepIndicator} from './StepIndicator';
import {TaskSheet} from './TaskSheet';
import {useImportFlow} from './useImportFlow';

export function ImportSheet({route}: SheetScreenProps<'Import'>): ReactElement {
  const {type = 'products', priceListId} = route.params ?? {};
  const [target, setTarget] = useState<ImportTarget>({type, priceListId});
  const flow = useImportFlow();
  const {step, task} = flow;
  const isPosting = task?.name === 'posting';
  useLeaveGuard(
    step.name === 'columns' || step.name === 'preview',
    isPosting ? imports.stopQuestion : imports.leaveQuestion,
  );

  const header = {
    title: importTypes[target.type].title,
    actions: <StepIndicator stepName={isPosting ? 'result' : step.name} />,
  };
  if (task) {
    return <TaskSheet header={header} task={task} onCancel={flow.cancelTask} />;
  }
  switch (step.name) {
    case 'file':
      return (
        <FileStep
          header={header}
          flow={flow}
          errorMessage={step.errorMessage}
          target={target}
          onChangeTarget={setTarget}
        />
      );
    case 'columns':
      return <ColumnsStep header={header} flow={flow} draft={step.draft} />;
    case 'preview':
      return <PreviewStep header={header} flow={flow} draft={step.draft} plan={step.plan} />;
    case 'result':
      return <ResultStep header={header} flow={flow} draft={step.draft} plan={step.plan} />;
  }
}
