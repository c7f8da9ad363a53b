import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';

import {common, editing} from '../constants/strings/common';
import type {Editor} from '../hooks/useEditor';
import {Button, type ButtonProps} from './Button';
import {FieldOrder} from './fields/FieldOrder';
import {Notice} from './Notice';
import {ActionBar, ScrollContent, Sheet, type SheetProps} from './Sheet';

interface EditorSheetProps extends Pick<SheetProps, 'title' | 'actions' | 'children'> {
  editor: Pick<Editor<never>, 'save' | 'isSaving' | 'conflict'>;
  saveButton?: Partial<ButtonProps>;
  /** Stays above the scrolling fields. */
  strip?: ReactNode;
}

/** Offers the user's own changes again after a version conflict. */
export function ConflictNotice({conflict}: Pick<Editor<never>, 'conflict'>): ReactElement | null {
  return (
    conflict && (
      <Notice
        isBanner
        tone="warning"
        message={editing.conflictMessage(conflict.changeCount)}
        actions={[{label: editing.reapply, onPress: conflict.reapply}]}
      />
    )
  );
}

/** A form with Cancel and Save pinned at the bottom. */
export function EditorSheet({editor, saveButton, strip, children, ...sheetProps}: EditorSheetProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Sheet
      {...sheetProps}
      background="surface"
      footer={
        <ActionBar>
          <Button isFlexible variant="outline" label={common.cancel} onPress={navigation.goBack} />
          <Button isFlexible label={common.save} isBusy={editor.isSaving} onPress={editor.save} {...saveButton} />
        </ActionBar>
      }>
      <ConflictNotice conflict={editor.conflict} />
      {strip}
      <ScrollContent>
        <FieldOrder>{children}</FieldOrder>
      </ScrollContent>
    </Sheet>
  );
}
