import {clamp} from 'es-toolkit';
import {useEffect, useId, useRef, useState, type ReactElement, type ReactNode} from 'react';
import {Modal, Pressable, ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';

import {common} from '../constants/strings/common';
import {colors, radii, sizes, spacing} from '../constants/theme';
import {useModalVisibility} from '../hooks/useModalVisibility';
import {registerDialog} from '../store/overlays';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {IconButton, type IconButtonProps} from './IconButton';
import {Touchable} from './Touchable';

const MIN_MENU_WIDTH = 220;

export interface MenuItem {
  label: string;
  icon: IconName;
  onPress(): void;
  isDestructive?: boolean;
}

interface MenuProps {
  /** False entries are left out, so that an item can depend on a condition. */
  items: readonly (MenuItem | false)[];
  header?: ReactNode;
  renderAnchor(open: () => void): ReactNode;
}

/** A menu that drops from its anchor, aligned to the anchor's right edge. */
export function Menu({items, header, renderAnchor}: MenuProps): ReactElement {
  const window = useWindowDimensions();
  const menuId = useId();
  const anchorRef = useRef<View>(null);
  const {modalProps, show, hide} = useModalVisibility(false);
  const [position, setPosition] = useState<{top: number; right: number}>({top: sizes.header, right: spacing.gutter});

  useEffect(() => (modalProps.visible ? registerDialog(menuId) : undefined), [modalProps.visible, menuId]);

  function openMenu(): void {
    anchorRef.current?.measureInWindow((x, y, width, height) =>
      setPosition({
        top: y + height + spacing.xs,
        right: clamp(window.width - x - width, spacing.sm, window.width - MIN_MENU_WIDTH - spacing.sm),
      }),
    );
    show();
  }

  return (
    <View ref={anchorRef} collapsable={false}>
      {renderAnchor(openMenu)}
      <Modal
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        {...modalProps}
        supportedOrientations={['portrait', 'landscape']}
        onRequestClose={() => hide()}>
        <Pressable role="button" aria-label={common.close} onPress={() => hide()} style={styles.scrim} />
        <ScrollView
          role="menu"
          keyboardShouldPersistTaps="handled"
          style={[styles.menu, position, {maxHeight: window.height - position.top - spacing.lg}]}>
          {header}
          {items.map(
            item =>
              item && (
                <Touchable
                  key={item.label}
                  role="menuitem"
                  aria-label={item.label}
                  onPress={() => hide(item.onPress)}
                  style={styles.item}>
                  <Icon name={item.icon} color={item.isDestructive ? 'error' : 'primary'} />
                  <AppText size="label" color={item.isDestructive ? 'error' : 'text'} style={styles.label}>
                    {item.label}
                  </AppText>
                </Touchable>
              ),
          )}
        </ScrollView>
      </Modal>
    </View>
  );
}

/** The "more" button of a filter strip, or of the header with `variant="header"`. */
export function ActionMenu({
  items,
  variant = 'outline',
  icon = 'dots-vertical',
  label = common.moreActions,
}: Pick<MenuProps, 'items'> & Partial<Omit<IconButtonProps, 'onPress'>>): ReactElement | null {
  return items.some(Boolean) ? (
    <Menu
      items={items}
      renderAnchor={open => <IconButton variant={variant} icon={icon} label={label} onPress={open} />}
    />
  ) : null;
}

const styles = StyleSheet.create({
  scrim: {flex: 1, backgroundColor: colors.scrim, opacity: 0.3},
  menu: {
    position: 'absolute',
    minWidth: MIN_MENU_WIDTH,
    maxWidth: 320,
    borderWidth: 1,
    borderColor: colors.primaryRule,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  item: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  label: {flexShrink: 1},
});
