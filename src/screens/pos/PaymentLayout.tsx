import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {Card} from '../../components/Card';
import {Column, Row} from '../../components/Stack';
import {ToastHost} from '../../components/ToastHost';
import {payment} from '../../constants/strings/pos';
import {colors, spacing} from '../../constants/theme';
import {useIsShort, useIsTablet, useIsWide} from '../../hooks/useWindowSize';

type PaymentSlots = Record<
  'totalPanel' | 'tenderRows' | 'tenderInput' | 'keypad' | 'notice' | 'balancePanel' | 'completeButton',
  ReactNode
>;

/** The summary is beside the entry in a wide window, and above it on an upright tablet. */
function TabletLayout(slots: PaymentSlots): ReactElement {
  const isWide = useIsWide();
  return (
    <ScrollView keyboardShouldPersistTaps="always" contentContainerStyle={[styles.panes, isWide && styles.widePanes]}>
      <Column gap="gutter" style={isWide ? styles.summaryPane : styles.summaryRow}>
        <View style={!isWide && styles.half}>{slots.totalPanel}</View>
        <Card title={payment.payments} style={isWide ? styles.flexible : styles.half}>
          <View style={styles.flexible}>
            {slots.tenderRows}
            <ToastHost />
          </View>
          {isWide && slots.notice}
          {slots.balancePanel}
        </Card>
      </Column>
      <Column style={isWide ? styles.entryPane : styles.flexible}>
        {slots.tenderInput}
        {slots.keypad}
        {!isWide && slots.notice}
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
        <View style={styles.flexible}>
          {slots.keypad}
          <ToastHost />
        </View>
        {slots.balancePanel}
        {slots.completeButton}
      </ScrollView>
    </Row>
  );
}

function PhoneLayout(slots: PaymentSlots): ReactElement {
  return (
    <>
      <Column gap="none" isFlexible>
        <ScrollView keyboardShouldPersistTaps="always" contentContainerStyle={styles.column}>
          {slots.totalPanel}
          {slots.tenderRows}
          {slots.tenderInput}
          {slots.keypad}
        </ScrollView>
        <ToastHost />
      </Column>
      <Column gap="sm" style={styles.footer}>
        {slots.notice}
        {slots.balancePanel}
        {slots.completeButton}
      </Column>
    </>
  );
}

/** Arranges the payment sheet so that the keypad and the commit button show together in any window. A toast never covers that button. */
export function PaymentLayout(slots: PaymentSlots): ReactElement {
  const isTablet = useIsTablet();
  const isShort = useIsShort();
  if (isTablet) {
    return <TabletLayout {...slots} />;
  }
  return isShort ? <ShortLayout {...slots} /> : <PhoneLayout {...slots} />;
}

const styles = StyleSheet.create({
  panes: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 1088,
    maxHeight: 1280,
    alignSelf: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  widePanes: {maxHeight: 860, flexDirection: 'row'},
  // High enough for all three tenders, so that the keypad does not move when one is added.
  summaryRow: {minHeight: 284, flexDirection: 'row'},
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
