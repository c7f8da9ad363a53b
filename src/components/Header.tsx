import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {colors, radii, sizes, spacing} from '../constants/theme';
import {useIsTablet} from '../hooks/useWindowSize';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {IconButton} from './IconButton';
import {Row} from './Stack';
import {Touchable} from './Touchable';

/** The navy bar at the top of every screen. It covers the status bar. */
export function Header({children}: {children: ReactNode}): ReactElement {
  const {top, left, right} = useSafeAreaInsets();
  return <View style={[styles.header, {paddingTop: top, paddingLeft: left, paddingRight: right}]}>{children}</View>;
}

interface HeaderActionProps {
  label: string;
  icon: IconName;
  onPress(): void;
}

export function HeaderPill({
  label,
  icon,
  onPress,
  trailingIcon,
}: HeaderActionProps & {trailingIcon?: IconName}): ReactElement {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.pillTarget}>
      <Row style={styles.pill}>
        <Icon name={icon} size={18} color="onPrimary" />
        <AppText color="onPrimary" numberOfLines={1} style={styles.pillLabel}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={18} color="onPrimary" />}
      </Row>
    </Touchable>
  );
}

/** A sheet's action: labelled on a tablet, and an icon otherwise. */
export function HeaderAction(props: HeaderActionProps): ReactElement {
  return useIsTablet() ? <HeaderPill {...props} /> : <IconButton variant="header" {...props} />;
}

const styles = StyleSheet.create({
  header: {backgroundColor: colors.primary},
  pillTarget: {minHeight: sizes.touchTarget, justifyContent: 'center', flexShrink: 1, marginHorizontal: spacing.xs},
  pill: {
    minHeight: 36,
    gap: 6,
    maxWidth: 220,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.onPrimaryFill,
  },
  pillLabel: {flexShrink: 1},
});
