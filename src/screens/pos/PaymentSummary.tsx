import type {Settlement, Tender, TenderMethod} from '@cratewell/domain';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {Column, Row} from '../../components/Stack';
import {paymentMethodNames} from '../../constants/strings/common';
import {payment} from '../../constants/strings/pos';
import {colors, radii, sizes, spacing} from '../../constants/theme';
import {useIsTablet} from '../../hooks/useWindowSize';
import {useFormat} from '../../hooks/useSessionState';
import type {TenderEntry} from './tenderEntry';
import {TENDER_ICONS} from './TenderInput';

/** The characters that fit a tablet's panel at the largest size, with text at 130%. */
const MAX_LARGE_TOTAL_LENGTH = 10;

export function TotalPanel({total, summary}: {total: number; summary: string}): ReactElement {
  const amount = useFormat().formatMoney(total);
  const isTablet = useIsTablet();
  return (
    <Column gap="none" style={[styles.totalPanel, isTablet && styles.largeTotalPanel]}>
      {isTablet && <AppText color="onPrimaryMuted">{payment.totalToPay}</AppText>}
      <AppText
        size={isTablet && amount.length <= MAX_LARGE_TOTAL_LENGTH ? 'displayLarge' : 'display'}
        weight="bold"
        color="onPrimary"
        numberOfLines={1}
        adjustsFontSizeToFit>
        {amount}
      </AppText>
      <AppText color="onPrimaryMuted" numberOfLines={isTablet ? 2 : 1}>
        {summary}
      </AppText>
    </Column>
  );
}

export function TenderRows({
  tenders,
  entry,
  onRemove,
}: {
  tenders: readonly Tender[];
  entry: TenderEntry;
  onRemove(method: TenderMethod): void;
}): ReactNode {
  const format = useFormat();
  return tenders.map(({method, amount}) => (
    <Row key={method} style={styles.tenderRow}>
      <Icon name={TENDER_ICONS[method]} color="primary" />
      <AppText style={styles.flexible}>{paymentMethodNames[method]}</AppText>
      <AppText weight="medium" style={!entry.texts[method] && styles.untypedAmount}>
        {format.formatMoney(amount)}
      </AppText>
      {Boolean(entry.texts[method]) && (
        <IconButton
          icon="close"
          label={payment.removeTender(paymentMethodNames[method])}
          onPress={() => onRemove(method)}
        />
      )}
    </Row>
  ));
}

/** What is left to pay, or else the change due. */
export function BalancePanel({settlement: {remaining, change}}: {settlement: Settlement}): ReactElement {
  const format = useFormat();
  const isTablet = useIsTablet();
  const color = remaining > 0 ? 'warning' : 'success';
  return (
    <Row
      style={[
        styles.balancePanel,
        isTablet && styles.largeBalancePanel,
        {backgroundColor: colors[`${color}Container`]},
      ]}>
      <AppText size="title" weight="medium" color={color} style={styles.balanceLabel}>
        {remaining > 0 ? payment.leftToPay : payment.changeDue}
      </AppText>
      <AppText size={isTablet ? 'display' : 'heading'} weight="bold" color={color}>
        {format.formatMoney(remaining > 0 ? remaining : change)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  totalPanel: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.primary,
  },
  largeTotalPanel: {flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.lg, paddingVertical: spacing.lg},
  tenderRow: {minHeight: sizes.touchTarget},
  flexible: {flex: 1},
  untypedAmount: {marginRight: sizes.touchTarget + spacing.sm},
  balanceLabel: {flexGrow: 1},
  balancePanel: {
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'flex-end',
    rowGap: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.control,
  },
  largeBalancePanel: {minHeight: 76},
});
