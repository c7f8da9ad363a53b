import {useState, type ReactElement} from 'react';

import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {ProgressBar} from '../../components/ProgressBar';
import {ScrollContent, Sheet} from '../../components/Sheet';
import {common} from '../../constants/strings/common';
import {repricing} from '../../constants/strings/wholesale';
import {useSession} from '../../hooks/contexts';
import {useAction} from '../../hooks/useAction';
import {useLocalQuery} from '../../hooks/useQueries';
import {useFormat} from '../../hooks/useSessionState';
import type {SheetScreenProps} from '../../navigation/routes';
import {requestConfirmation} from '../../store/overlays';
import {discardRepricing, findUnfinishedRepricing, runRepricing, type Repricing} from '../../sync/repricing';
import {RepricePreview} from './RepricePreview';

const MAX_SKIPPED_NAMES = 5;

export function RepriceSheet({navigation}: SheetScreenProps<'Reprice'>): ReactElement {
  const session = useSession();
  const format = useFormat();
  const {data: unfinishedRequest} = useLocalQuery(['unfinishedRepricing'], ['settings'], findUnfinishedRepricing);
  const [progress, setProgress] = useState(0);
  const [result, setResult] = useState<{request: Repricing; skippedNames: string[]} | null>(null);
  const describeChange = ({category, changeBp}: Repricing): string =>
    repricing.describeChange(category, format.formatPercent(Math.abs(changeBp)), changeBp > 0);

  const repriceAction = useAction(repricing.action, async (request: Repricing) =>
    setResult({request, skippedNames: await runRepricing(session, request, setProgress)}),
  );

  const discardAction = useAction(repricing.abandonAction, async () => {
    const {abandonTitle: title, abandonMessage: message, abandon: confirmLabel} = repricing;
    if (await requestConfirmation({title, message, confirmLabel, isDestructive: true})) {
      await discardRepricing(session);
    }
  });

  async function confirmAndPost(request: Repricing): Promise<void> {
    const message = repricing.confirmMessage(request.lines.length);
    if (await requestConfirmation({title: describeChange(request), message, confirmLabel: repricing.confirm})) {
      repriceAction.run(request);
    }
  }

  if (result) {
    const {request, skippedNames} = result;
    const skippedMessage = repricing.skippedMessage(
      skippedNames.slice(0, MAX_SKIPPED_NAMES),
      skippedNames.length - MAX_SKIPPED_NAMES,
    );
    return (
      <Sheet title={repricing.title}>
        <EmptyState
          icon="check"
          tone={skippedNames.length > 0 ? 'warning' : 'success'}
          title={repricing.doneTitle(request.lines.length - skippedNames.length)}
          message={skippedNames.length > 0 ? skippedMessage : describeChange(request)}
          actions={[{label: common.done, onPress: navigation.goBack}]}
        />
      </Sheet>
    );
  }
  if (repriceAction.isRunning) {
    return (
      <Sheet title={repricing.title}>
        <ScrollContent>
          <Card title={repricing.running}>
            <ProgressBar label={repricing.running} fraction={progress} />
            <AppText color="textSecondary">{unfinishedRequest && describeChange(unfinishedRequest)}</AppText>
          </Card>
        </ScrollContent>
      </Sheet>
    );
  }
  if (unfinishedRequest) {
    return (
      <Sheet title={repricing.title}>
        <EmptyState
          icon="progress-alert"
          tone="warning"
          title={repricing.interruptedTitle}
          message={repricing.interruptedMessage(describeChange(unfinishedRequest))}
          actions={[
            {label: repricing.resume, onPress: () => repriceAction.run(unfinishedRequest)},
            {label: repricing.abandon, onPress: discardAction.run},
          ]}
        />
      </Sheet>
    );
  }
  return <RepricePreview onApply={confirmAndPost} />;
}
