import {OPERATIONS} from '@cratewell/domain';
import type {ReactElement} from 'react';

import {EditorDialog} from '../components/EditorDialog';
import {NumberField} from '../components/fields/NumberField';
import {shiftForms, shiftReport} from '../constants/strings/wholesale';
import {useEditor} from '../hooks/useEditor';
import {useWarehouseId} from '../hooks/useSessionState';
import {useNewId, useSubmitOperation} from '../hooks/useSubmitOperation';
import {showToast} from '../store/overlays';

export function OpenShiftDialog({onClose}: {onClose(): void}): ReactElement {
  const submitOperation = useSubmitOperation();
  const id = useNewId();
  const warehouseId = useWarehouseId();
  const editor = useEditor({
    actionName: shiftForms.openAction,
    schema: OPERATIONS.openShift.schema,
    initialValues: {openingFloat: null as number | null},
    toRequest: values => ({...values, id, warehouseId}),
    submit: payload => submitOperation('openShift', payload),
    onSaved() {
      onClose();
      showToast(shiftForms.opened);
    },
  });
  return (
    <EditorDialog
      title={shiftForms.openShift}
      editor={editor}
      saveButton={{variant: 'commit', label: shiftForms.openShift}}
      onClose={onClose}>
      <NumberField
        autoFocus
        kind="money"
        label={shiftReport.float}
        hint={shiftForms.floatHint}
        onSubmit={editor.save}
        {...editor.bindField('openingFloat')}
      />
    </EditorDialog>
  );
}
