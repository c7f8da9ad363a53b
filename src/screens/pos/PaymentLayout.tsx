import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {Card} from '../../components/Card';
import {Column, Row} from '../../components/Stack';
import {payment} from '../../constants/strings/pos';
import {colors, spacing} from '../../constants/theme';
import {useIsShort, useIsWide} from '../../hooks/useWindowSize';

type PaymentSlots = Record<
  'totalPanel' | 'tenderRows' | 'tenderInput' | 'keypad' | 'notice' | 'balancePanel' | 'completeButton',
  ReactNode
>;

function WideLayout(slots: PaymentSlots): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="always" contentContainerStyle={styles.widePanes}>
      <Column gap="gutter" style={styles.summaryPane}>
        {slots.totalPanel}
        <Card title={payment.payments} style={styles.flexible}>
          <View style={styles.flexible}>{slots.tenderRows}</View>
          {slots.notice}
          {slots.balancePanel}
        </Card>
      </Column>
      <Column style={styles.entryPane}>
        {slots.tenderInput}
        {slots.keypad}
        {slots.completeButton}
      </Column>
    </ScrollView>
  );
}

function ShortLayout(slots: PaymentSlots): ReactElement {
  return (
    <Row gap="none" isFlexible style={styles.shortPanes}>
      <ScrollView keyboardShouldPersistTaps="always" style={styles.half} contentContainerStyle={styles.shortPane}>
        {slots.notice || slots.totalPanel}
        {slots.tenderInput}
        {slots.tenderRows}
      </ScrollView>
      <ScrollView keyboardShouldPersistTaps="always" style={styles.half} contentContainerStyle={styles.shortPane}>
        {slots.keypad}
        {slots.balancePanel}
        {slots.completeButton}
      </ScrollView>
    </Row>
  );
}

function NarrowLayout(slots: PaymentSlots): ReactElement {
  return (
    <>
      <ScrollView keyboardShouldPersistTaps="always" contentContainerStyle={styles.column}>
        {slots.totalPanel}
        {slots.tenderRows}
        {slots.tenderInput}
        {slots.keypad}
      </ScrollView>
      <Column gap="sm" style={styles.footer}>
        {slots.notice}
        {slots.balancePanel}
        {slots.completeButton}
      </Column>
    </>
  );
}

/** Arranges the payment sheet so that the keypad and the commit button show together in any window. */
export function PaymentLayout(slots: PaymentSlots): ReactElement {
  const isWide = useIsWide();
  const isShort = useIsShort();
  if (isWide) {
    return <WideLayout {...slots} />;
  }
  return isShort ? <ShortLayout {...slots} /> : <NarrowLayout {...slots} />;
}

const styles = StyleSheet.create({
  widePanes: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 1088,
    maxHeight: 860,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  summaryPane: {flex: 7},
  entryPane: {flex: 10},
  flexible: {flexGrow: 1},
  shortPanes: {alignItems: 'stretch', paddingHorizontal: spacing.sm},
  half: {flex: 1},
  shortPane: {flexGrow: 1, gap: spacing.sm, padding: spacing.sm},
  column: {flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm},
  footer: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
});
