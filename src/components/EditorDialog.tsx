import type {ReactElement} from 'react';

import {common} from '../constants/strings/common';
import type {Editor} from '../hooks/useEditor';
import {DISCARD_QUESTION} from '../hooks/useLeaveGuard';
import {requestConfirmation} from '../store/overlays';
import {Button, type ButtonProps} from './Button';
import {Dialog} from './Dialog';
import type {DialogProps} from './DialogFrame';
import {ConflictNotice} from './EditorSheet';
import {FieldOrder} from './fields/FieldOrder';

interface EditorDialogProps extends Pick<DialogProps, 'title' | 'onClose' | 'modalProps' | 'children'> {
  editor: Pick<Editor<never>, 'save' | 'isSaving' | 'conflict' | 'hasUnsavedInput'>;
  saveButton?: Partial<ButtonProps>;
}

/** A short form in a dialog, which asks before it closes with unsaved input. */
export function EditorDialog({editor, saveButton, onClose, children, ...dialogProps}: EditorDialogProps): ReactElement {
  async function confirmAndClose(): Promise<void> {
    if (!editor.hasUnsavedInput || (await requestConfirmation(DISCARD_QUESTION))) {
      onClose();
    }
  }

  return (
    <Dialog
      {...dialogProps}
      onClose={confirmAndClose}
      actions={
        <Button isFlexible label={common.save} isBusy={editor.isSaving} onPress={editor.save} {...saveButton} />
      }>
      <ConflictNotice conflict={editor.conflict} />
      <FieldOrder>{children}</FieldOrder>
    </Dialog>
  );
}
