import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {colors, radii, spacing, tones, type Tone} from '../constants/theme';
import {useIsShort} from '../hooks/useWindowSize';
import {AppText} from './AppText';
import {Button, type ButtonProps} from './Button';
import {Icon, type IconName} from './Icon';
import {Column} from './Stack';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  /** The first is the main one. */
  actions?: readonly ButtonProps[];
}

export function IconDisc({icon, tone = 'info'}: Pick<EmptyStateProps, 'icon' | 'tone'>): ReactElement {
  return (
    <View style={[styles.disc, {backgroundColor: colors[tones[tone].background]}]}>
      <Icon name={icon} size={44} color={tones[tone].color} />
    </View>
  );
}

/** Fills a screen or a card that has nothing to show, and says what to do next. */
export function EmptyState({icon, title, message, tone, actions = []}: EmptyStateProps): ReactElement {
  const isShort = useIsShort();
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      {!isShort && <IconDisc icon={icon} tone={tone} />}
      <Column gap="sm" style={styles.text}>
        <AppText role="heading" size="heading" weight="medium" align="center">
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
        )}
      </Column>
      <Column gap="sm" style={styles.actions}>
        {actions.map((action, index) => (
          <Button key={action.label} variant={index === 0 ? 'primary' : 'outline'} {...action} />
        ))}
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.gutter, padding: spacing.lg},
  disc: {width: 88, height: 88, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill},
  text: {maxWidth: 360},
  actions: {minWidth: 240},
});
