import {toUnits} from '@cratewell/domain';
import {useLayoutState} from '@shopify/flash-list';
import {memo, useLayoutEffect, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../components/AppText';
import {MetaText} from '../components/MetaText';
import {Column, Row} from '../components/Stack';
import {Stepper} from '../components/Stepper';
import {Touchable} from '../components/Touchable';
import {cartText} from '../constants/strings/pos';
import {colors, spacing} from '../constants/theme';
import {describeLineUnit} from '../format/lines';
import {useFormat} from '../hooks/useSessionState';
import type {Cart} from '../store/Cart';
import type {CartLine} from '../store/cartLines';
import {useLineWarning} from './useLineWarning';

interface CartLineRowProps {
  cart: Cart;
  line: CartLine;
  isLatest: boolean;
  /** Lays the name, the stepper and the amount out as columns. */
  hasColumns: boolean;
  warehouseId: string;
  note?: string;
  onEdit(lineKey: string): void;
}

/** A line's price and where it comes from, its discount, its next price break and its warning. */
function LineDetails({cart, line, hasColumns, warehouseId, note}: CartLineRowProps): ReactElement {
  const format = useFormat();
  const {input, salesLine, quote, pricing} = line;
  const warning = useLineWarning(cart, salesLine, warehouseId);
  // The warning is read after the row has been measured, so it is shown through state that makes the list measure again.
  const [shownWarning, setShownWarning] = useLayoutState(warning);
  useLayoutEffect(() => {
    if (warning !== shownWarning) {
      setShownWarning(warning);
    }
  }, [warning, shownWarning, setShownWarning]);
  const priceSource =
    input.priceOverride === null ? quote.source !== 'standard' && pricing.priceList?.name : cartText.priceChanged;
  const nextBreak = input.priceOverride === null && quote.nextBreak;
  const priceParts = [
    cartText.priceEach(format.formatMoney(salesLine.unitPrice), describeLineUnit(salesLine, format)),
    priceSource,
  ];
  const hasSeveralPacks = salesLine.packId !== null && salesLine.qty !== 1;
  const otherParts = [hasSeveralPacks && cartText.unitsInPacks(format.formatQty(toUnits(salesLine))), note];
  return (
    <>
      <MetaText numberOfLines={3} parts={hasColumns ? [...priceParts, ...otherParts] : priceParts} />
      {!hasColumns && otherParts.map(part => part && <MetaText key={part} parts={[part]} />)}
      {salesLine.discount > 0 && (
        <MetaText color="success" parts={[cartText.amountOff(format.formatMoney(salesLine.discount))]} />
      )}
      {nextBreak && (
        <MetaText
          color="primary"
          parts={[cartText.nextBreak(format.formatQty(nextBreak.minQty), format.formatMoney(nextBreak.unitPrice))]}
        />
      )}
      {shownWarning !== undefined && <MetaText color="error" weight="medium" parts={[shownWarning]} />}
    </>
  );
}

export const CartLineRow = memo(function CartLineRow(props: CartLineRowProps): ReactElement {
  const format = useFormat();
  const {cart, line, isLatest, hasColumns, onEdit} = props;
  const {input, salesLine} = line;
  const name = (
    <AppText size="label" weight="medium" numberOfLines={2} style={!hasColumns && styles.flexible}>
      {salesLine.name}
    </AppText>
  );
  const amount = (
    <AppText
      size="label"
      weight="bold"
      align="right"
      style={hasColumns && [styles.amountColumn, styles.ignoresTouches]}>
      {format.formatMoney(salesLine.lineTotal)}
    </AppText>
  );
  return (
    <View style={[styles.row, isLatest && styles.latest]}>
      {/* Behind the content, so that the stepper's controls are not nested in it. */}
      <Touchable
        aria-label={cartText.editLine(salesLine.name)}
        onPress={() => onEdit(input.key)}
        style={StyleSheet.absoluteFill}
      />
      {!hasColumns && (
        <Row gap="md" style={[styles.titleRow, styles.ignoresTouches]}>
          {name}
          {amount}
        </Row>
      )}
      <Row style={styles.passesTouches}>
        <Column gap="none" isFlexible style={styles.ignoresTouches}>
          {hasColumns && name}
          <LineDetails {...props} />
        </Column>
        <Stepper
          key={input.key}
          name={salesLine.name}
          value={input.qty}
          onChange={qty => cart.updateLine(input.key, {qty})}
        />
        {hasColumns && amount}
      </Row>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  latest: {backgroundColor: colors.warningContainer},
  titleRow: {alignItems: 'flex-start'},
  flexible: {flex: 1},
  amountColumn: {minWidth: 112},
  ignoresTouches: {pointerEvents: 'none'},
  passesTouches: {pointerEvents: 'box-none'},
});
