import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {colors, radii, sizes, spacing, tones, type Tone} from '../constants/theme';
import {AppText} from './AppText';
import {Button} from './Button';
import {Icon, type IconName} from './Icon';
import {Row} from './Stack';

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-outline',
  info: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

interface NoticeProps {
  tone: Tone;
  message: string;
  icon?: IconName;
  actions?: readonly {label: string; onPress(): void}[];
  /** Runs from edge to edge, without rounded corners. */
  isBanner?: boolean;
}

export function Notice({
  tone,
  message,
  icon = TONE_ICONS[tone],
  actions = [],
  isBanner = false,
}: NoticeProps): ReactElement {
  const {color, background} = tones[tone];
  return (
    <Row
      role="alert"
      style={[styles.notice, isBanner ? styles.banner : styles.rounded, {backgroundColor: colors[background]}]}>
      <Icon name={icon} color={color} />
      <AppText weight="medium" color={color} style={styles.message}>
        {message}
      </AppText>
      {actions.map(action => (
        <Button key={action.label} variant="text" {...action} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {minHeight: sizes.touchTarget, paddingRight: spacing.sm},
  banner: {paddingLeft: spacing.gutter},
  rounded: {paddingLeft: spacing.md, borderRadius: radii.control},
  message: {flex: 1, paddingVertical: spacing.sm},
});
