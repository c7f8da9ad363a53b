import {getRemainingQty, type DeliveryLine} from '@cratewell/domain';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Badge} from '../../../components/Badge';
import {Icon} from '../../../components/Icon';
import {MetaText} from '../../../components/MetaText';
import {Column, Row} from '../../../components/Stack';
import {Stepper} from '../../../components/Stepper';
import {Touchable} from '../../../components/Touchable';
import {orderDetail, purchases, receiving} from '../../../constants/strings/purchasing';
import {colors, sizes, spacing} from '../../../constants/theme';
import {describeLineUnit} from '../../../format/lines';
import {useFormat} from '../../../hooks/useSessionState';
import {useHasInlineControls} from '../../../widgets/LineEntrySheet';
import {getLineBadge} from '../badges';

interface DeliveryLineRowProps {
  line: DeliveryLine;
  countedQty: number;
  isOpen: boolean;
  isHighlighted: boolean;
  onChange(qty: number): void;
}

export function DeliveryLineRow({
  line,
  countedQty,
  isOpen,
  isHighlighted,
  onChange,
}: DeliveryLineRowProps): ReactElement {
  const format = useFormat();
  const remainingQty = getRemainingQty(line);
  const isCountable = isOpen && remainingQty > 0;
  const isChecked = countedQty >= remainingQty;
  const isInline = useHasInlineControls();

  return (
    <Row gap="xs" style={[styles.row, isHighlighted && styles.highlighted]}>
      <Touchable
        role="checkbox"
        aria-label={receiving.tickOff(line.name)}
        aria-checked={isChecked}
        disabled={!isCountable}
        onPress={() => onChange(isChecked ? 0 : remainingQty)}
        style={styles.checkbox}>
        <Icon
          size={26}
          name={isChecked ? 'check-circle' : countedQty > 0 ? 'circle-slice-4' : 'circle-outline'}
          color={isChecked ? 'success' : countedQty > 0 ? 'warning' : 'inputBorder'}
        />
      </Touchable>
      <Column gap="xs" isFlexible style={isInline && styles.inlineContent}>
        <Column gap="none" isFlexible={isInline}>
          <AppText size="label" weight="medium" numberOfLines={2}>
            {line.name}
          </AppText>
          <MetaText parts={[line.sku, describeLineUnit(line, format)]} />
        </Column>
        <Row>
          <Column gap="none" isFlexible={!isInline} style={isInline && styles.inlineProgress}>
            {isCountable && <AppText weight="bold">{orderDetail.toCome(format.formatQty(remainingQty))}</AppText>}
            {(line.qtyReceived > 0 || !isCountable) && (
              <MetaText
                parts={[purchases.receivedOf(format.formatQty(line.qtyReceived), format.formatQty(line.qtyOrdered))]}
              />
            )}
          </Column>
          <View style={isInline && styles.inlineControl}>
            {isCountable ? (
              <Stepper isZeroValid name={line.name} value={countedQty} max={remainingQty} onChange={onChange} />
            ) : (
              <Badge {...getLineBadge(line, isOpen, format)} />
            )}
          </View>
        </Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingLeft: spacing.sm,
    paddingRight: spacing.gutter,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  inlineContent: {flexDirection: 'row', alignItems: 'center', gap: spacing.gutter},
  inlineProgress: {alignItems: 'flex-end'},
  inlineControl: {minWidth: 150, alignItems: 'flex-end'},
  highlighted: {backgroundColor: colors.warningContainer},
  checkbox: {width: sizes.touchTarget, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center'},
});
