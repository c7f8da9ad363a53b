import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {common, editing} from '../constants/strings/common';
import {colors, radii, spacing} from '../constants/theme';
import type {Editor} from '../hooks/useEditor';
import {useIsTablet} from '../hooks/useWindowSize';
import {Button, type ButtonProps} from './Button';
import {FieldOrder} from './fields/FieldOrder';
import {Notice} from './Notice';
import {ActionBar, ScrollContent, Sheet, type SheetProps} from './Sheet';
import {Column} from './Stack';

interface EditorSheetProps extends Pick<SheetProps, 'title' | 'actions' | 'children'> {
  editor: Pick<Editor<never>, 'save' | 'isSaving' | 'conflict'>;
  saveButton?: Partial<ButtonProps>;
  /** Stays above the scrolling fields. */
  strip?: ReactNode;
  /** For a form whose fields are all in cards. Any other form gets a panel of its own on a tablet. */
  hasCards?: boolean;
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
export function EditorSheet({
  editor,
  saveButton,
  strip,
  hasCards = false,
  children,
  ...sheetProps
}: EditorSheetProps): ReactElement {
  const navigation = useNavigation();
  const isTablet = useIsTablet();
  return (
    <Sheet
      {...sheetProps}
      background={isTablet || hasCards ? 'page' : 'surface'}
      footer={
        <ActionBar>
          <Button isFlexible variant="outline" label={common.cancel} onPress={navigation.goBack} />
          <Button isFlexible label={common.save} isBusy={editor.isSaving} onPress={editor.save} {...saveButton} />
        </ActionBar>
      }>
      <ConflictNotice conflict={editor.conflict} />
      {strip}
      <ScrollContent>
        <Column style={isTablet && !hasCards && styles.panel}>
          <FieldOrder>{children}</FieldOrder>
        </Column>
      </ScrollContent>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.gutter,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
});
