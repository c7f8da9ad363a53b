import {MAX_CASH_MOVEMENTS, OPERATIONS, type CashMovement, type Shift} from '@cratewell/domain';
import type {ReactElement} from 'react';

import {AppText} from '../../components/AppText';
import {EditorDialog} from '../../components/EditorDialog';
import {NumberField} from '../../components/fields/NumberField';
import {TextField} from '../../components/fields/TextField';
import {Notice} from '../../components/Notice';
import {SegmentedControl} from '../../components/SegmentedControl';
import {shiftForms, shiftReport} from '../../constants/strings/wholesale';
import {useNewId, useSubmitOperation} from '../../hooks/useSubmitOperation';
import {useEditor} from '../../hooks/useEditor';
import {useFormat} from '../../hooks/useSessionState';
import {requestConfirmation, showToast} from '../../store/overlays';

const DIRECTION_CHOICES = [
  {value: 'in', label: shiftReport.directions.in, icon: 'cash-plus'},
  {value: 'out', label: shiftReport.directions.out, icon: 'cash-minus'},
] as const;

interface ShiftDialogProps {
  shift: Shift;
  onClose(): void;
}

export function CashMovementDialog({shift, onClose}: ShiftDialogProps): ReactElement {
  const submitOperation = useSubmitOperation();
  const format = useFormat();
  const id = useNewId();
  const editor = useEditor({
    actionName: shiftForms.cashMovementAction,
    schema: OPERATIONS.recordCashMovement.schema,
    initialValues: {direction: 'out' as CashMovement['direction'], amount: null as number | null, reason: ''},
    toRequest: values => ({...values, id, shiftId: shift.id}),
    async submit(payload) {
      await submitOperation('recordCashMovement', payload);
      return payload;
    },
    onSaved({direction, amount}) {
      onClose();
      showToast(shiftForms.recorded[direction](format.formatMoney(amount)));
    },
  });
  const {direction} = editor.values;
  const isFull = shift.cashMovements.length >= MAX_CASH_MOVEMENTS;
  return (
    <EditorDialog
      title={shiftForms.cashMovement}
      editor={editor}
      saveButton={{variant: 'commit', label: shiftForms.record[direction], isDisabled: isFull}}
      onClose={onClose}>
      {isFull && <Notice tone="warning" message={shiftForms.tooManyMovements} />}
      <SegmentedControl choices={DIRECTION_CHOICES} {...editor.bindField('direction')} />
      <NumberField autoFocus kind="money" label={shiftForms.amount} {...editor.bindField('amount')} />
      <TextField
        label={shiftForms.reason}
        placeholder={shiftForms.reasonExamples[direction]}
        {...editor.bindField('reason')}
      />
    </EditorDialog>
  );
}

export function CloseShiftDialog({shift, onClose, onCounted}: ShiftDialogProps & {onCounted?(): void}): ReactElement {
  const submitOperation = useSubmitOperation();
  const format = useFormat();
  const editor = useEditor({
    actionName: shiftForms.closeAction,
    schema: OPERATIONS.closeShift.schema,
    initialValues: {countedCash: null as number | null, note: ''},
    toRequest: values => ({...values, id: shift.id}),
    submit: payload => submitOperation('closeShift', payload),
    onSaved() {
      onClose();
      onCounted?.();
    },
  });

  async function confirmAndSave(): Promise<void> {
    const {countedCash} = editor.values;
    // An invalid count goes straight to `save`, which shows its error.
    if (
      countedCash === null ||
      Number.isNaN(countedCash) ||
      (await requestConfirmation({
        title: shiftForms.confirmCloseTitle(format.formatMoney(countedCash)),
        message: shiftForms.confirmCloseMessage,
        confirmLabel: shiftForms.confirmClose,
        cancelLabel: shiftForms.countAgain,
      }))
    ) {
      editor.save();
    }
  }

  return (
    <EditorDialog
      title={shiftForms.closeShift}
      editor={editor}
      saveButton={{variant: 'commit', label: shiftForms.closeShift, onPress: confirmAndSave}}
      onClose={onClose}>
      <AppText color="textSecondary">{shiftForms.countMessage}</AppText>
      <NumberField autoFocus kind="money" label={shiftReport.countedCash} {...editor.bindField('countedCash')} />
      <TextField isOptional multiline label={shiftForms.note} {...editor.bindField('note')} />
    </EditorDialog>
  );
}
