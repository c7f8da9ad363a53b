import {MAX_NAME_LENGTH} from '@cratewell/domain';
import {useState, type ReactElement, type ReactNode} from 'react';

import {AppText} from '../components/AppText';
import {Button, type ButtonProps} from '../components/Button';
import {Dialog} from '../components/Dialog';
import {TextField} from '../components/fields/TextField';
import {accounts} from '../constants/strings/accounts';
import {common} from '../constants/strings/common';
import {useAction} from '../hooks/useAction';
import {showToast} from '../store/overlays';

interface ReversalText {
  /** The button under the details. */
  label: string;
  question: string;
  describeEffect(amount: string): string;
  confirmLabel: string;
  actionName: string;
  done: string;
}

interface ReversalDialogProps {
  text: ReversalText;
  amountText: string;
  submit(reason: string): Promise<unknown>;
  /** Shown before the question. Without it, the dialog opens on the question. */
  details?: {title: string; content: ReactNode; isReversible: boolean; otherAction?: ButtonProps};
  onClose(): void;
}

/** Voids or reverses a posted record, after asking and taking an optional reason. */
export function ReversalDialog({text, amountText, submit, details, onClose}: ReversalDialogProps): ReactElement {
  const [isAsking, setIsAsking] = useState(false);
  const [reason, setReason] = useState('');
  const reverseRecord = useAction(text.actionName, async () => {
    await submit(reason);
    onClose();
    showToast(text.done);
  });

  if (details && !isAsking) {
    const {title, content, isReversible, otherAction} = details;
    const actions = (isReversible || otherAction) && (
      <>
        {otherAction && <Button isFlexible variant="outline" {...otherAction} />}
        {isReversible && (
          <Button isFlexible variant="destructive" label={text.label} onPress={() => setIsAsking(true)} />
        )}
      </>
    );
    return (
      <Dialog title={title} onClose={onClose} actions={actions}>
        {content}
      </Dialog>
    );
  }

  const cancelReversal = details ? () => setIsAsking(false) : onClose;
  return (
    <Dialog
      title={text.question}
      onClose={onClose}
      actions={
        <>
          <Button isFlexible variant="outline" label={common.cancel} onPress={cancelReversal} />
          <Button
            isFlexible
            variant="destructive"
            label={text.confirmLabel}
            isBusy={reverseRecord.isRunning}
            onPress={reverseRecord.run}
          />
        </>
      }>
      <AppText color="textSecondary">{text.describeEffect(amountText)}</AppText>
      <TextField isOptional label={accounts.reason} maxLength={MAX_NAME_LENGTH} value={reason} onChange={setReason} />
    </Dialog>
  );
}
