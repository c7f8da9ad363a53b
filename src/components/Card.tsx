import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';

import {colors, radii, spacing} from '../constants/theme';
import {AppText} from './AppText';
import {Row} from './Stack';

interface CardProps {
  title?: string;
  /** Shown at the right of the title. */
  accessory?: ReactNode;
  /** Lets rows and tables run to the card's edges. */
  isFlush?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({title, accessory, isFlush = false, style, children}: CardProps): ReactElement {
  return (
    <View style={[styles.card, !isFlush && styles.padded, style]}>
      {title !== undefined && (
        <Row style={isFlush && styles.flushHeader}>
          <AppText role="heading" size="label" weight="bold" color="primary" style={styles.title}>
            {title}
          </AppText>
          {accessory}
        </Row>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  padded: {padding: spacing.gutter, gap: spacing.sm},
  flushHeader: {minHeight: 56, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm},
  title: {flex: 1},
});
