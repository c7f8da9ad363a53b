import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {colors, sizes, spacing} from '../constants/theme';
import {AppText} from './AppText';
import {Row} from './Stack';

/** The navy bar under a list: what it holds on the left, and its sum on the right. It covers the bottom inset. */
export function TotalsBar({summary, label, amount}: {summary: string; label?: string; amount?: string}): ReactElement {
  const {bottom} = useSafeAreaInsets();
  return (
    <Row
      gap="md"
      style={[styles.bar, {marginBottom: -bottom, paddingBottom: bottom, minHeight: sizes.control + bottom}]}>
      <Row gap="none" isFlexible style={styles.captions}>
        <AppText weight="medium" color="onPrimary" numberOfLines={2} style={styles.caption}>
          {summary}
        </AppText>
        {Boolean(label) && (
          <AppText weight="medium" color="onPrimaryMuted" numberOfLines={1} style={styles.caption}>
            {label}
          </AppText>
        )}
      </Row>
      <AppText size="title" weight="bold" color="onPrimary">
        {amount}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {paddingHorizontal: spacing.gutter, backgroundColor: colors.primary},
  captions: {flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.md, paddingVertical: spacing.xs},
  caption: {flexShrink: 1},
});
