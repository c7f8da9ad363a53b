import {useState, type ReactElement, type ReactNode} from 'react';
import {KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {common} from '../constants/strings/common';
import {colors, radii, sizes, spacing} from '../constants/theme';
import {DialogShownContext} from '../hooks/useDialogAutoFocus';
import {useStackedModal, type ModalVisibility} from '../hooks/useModalVisibility';
import {AppText} from './AppText';
import {ButtonRow} from './Button';
import {IconButton} from './IconButton';
import {Row} from './Stack';

export interface DialogProps {
  title: string;
  onClose(): void;
  /** Buttons, pinned under the content. */
  actions?: ReactNode;
  /** Gives the content a fixed height and no padding, for a list that scrolls by itself. */
  hasList?: boolean;
  /** From `useModalVisibility`, for a dialog whose answer also closes the dialog under it. */
  modalProps?: ModalVisibility['modalProps'];
  children: ReactNode;
}

/** The look of a dialog. Screens use `Dialog`, which also shows toasts and confirmations above it. */
export function DialogFrame({
  title,
  onClose,
  actions,
  hasList = false,
  modalProps,
  children,
  overlay,
}: DialogProps & {overlay?: ReactNode}): ReactElement {
  const insets = useSafeAreaInsets();
  const visibilityProps = useStackedModal(modalProps);
  const [isShown, setIsShown] = useState(false);
  return (
    <Modal
      {...visibilityProps}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onShow={() => setIsShown(true)}
      onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={[styles.stage, {marginTop: insets.top, marginBottom: insets.bottom}]}>
          <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
          <View style={[styles.dialog, hasList && styles.listDialog]}>
            <Row style={styles.header}>
              <AppText role="heading" size="title" weight="medium" numberOfLines={2} style={styles.title}>
                {title}
              </AppText>
              <IconButton icon="close" label={common.close} onPress={onClose} />
            </Row>
            <DialogShownContext value={isShown}>
              {hasList ? (
                children
              ) : (
                <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
                  {children}
                </ScrollView>
              )}
            </DialogShownContext>
            {actions && <ButtonRow style={[styles.actions, hasList && styles.listActions]}>{actions}</ButtonRow>}
          </View>
          {overlay}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {flex: 1, backgroundColor: colors.scrim},
  stage: {flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.gutter},
  dialog: {
    width: '100%',
    maxWidth: sizes.dialogWidth,
    maxHeight: '100%',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  listDialog: {maxWidth: 520, height: 620},
  header: {minHeight: sizes.header, paddingLeft: spacing.gutter, paddingRight: spacing.xs},
  title: {flex: 1, paddingVertical: spacing.md},
  content: {gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter},
  actions: {paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter},
  listActions: {paddingTop: spacing.md, borderTopWidth: 1, borderColor: colors.divider},
});
