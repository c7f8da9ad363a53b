import {toUnits} from '@cratewell/domain';
import {memo, type ReactElement} from 'react';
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
  warehouseId: string;
  note?: string;
  onEdit(lineKey: string): void;
}

export const CartLineRow = memo(function CartLineRow({
  cart,
  line,
  isLatest,
  warehouseId,
  note,
  onEdit,
}: CartLineRowProps): ReactElement {
  const format = useFormat();
  const {input, salesLine, quote, pricing} = line;
  const warning = useLineWarning(cart, salesLine, warehouseId);
  const priceSource =
    input.priceOverride === null ? quote.source !== 'standard' && pricing.priceList?.name : cartText.priceChanged;
  const nextBreak = input.priceOverride === null && quote.nextBreak;
  return (
    <View style={[styles.row, isLatest && styles.latest]}>
      {/* Behind the content, so that the stepper's controls are not nested in it. */}
      <Touchable
        aria-label={cartText.editLine(salesLine.name)}
        onPress={() => onEdit(input.key)}
        style={StyleSheet.absoluteFill}
      />
      <Row gap="md" style={[styles.titleRow, styles.passive]}>
        <AppText size="label" weight="medium" numberOfLines={2} style={styles.name}>
          {salesLine.name}
        </AppText>
        <AppText size="label" weight="bold">
          {format.formatMoney(salesLine.lineTotal)}
        </AppText>
      </Row>
      <Row style={styles.transparent}>
        <Column gap="none" isFlexible style={styles.passive}>
          <MetaText
            numberOfLines={3}
            parts={[
              cartText.priceEach(format.formatMoney(salesLine.unitPrice), describeLineUnit(salesLine, format)),
              priceSource,
            ]}
          />
          {salesLine.packId !== null && (
            <MetaText parts={[cartText.unitsInPacks(format.formatQty(toUnits(salesLine)))]} />
          )}
          {note !== undefined && <MetaText parts={[note]} />}
          {salesLine.discount > 0 && (
            <MetaText color="success" parts={[cartText.amountOff(format.formatMoney(salesLine.discount))]} />
          )}
          {nextBreak && (
            <MetaText
              color="primary"
              parts={[cartText.nextBreak(format.formatQty(nextBreak.minQty), format.formatMoney(nextBreak.unitPrice))]}
            />
          )}
          {warning !== undefined && <MetaText color="error" weight="medium" parts={[warning]} />}
        </Column>
        <Stepper
          key={input.key}
          name={salesLine.name}
          value={input.qty}
          onChange={qty => cart.updateLine(input.key, {qty})}
        />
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
  name: {flex: 1},
  passive: {pointerEvents: 'none'},
  transparent: {pointerEvents: 'box-none'},
});
