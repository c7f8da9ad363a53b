import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Badge, type BadgeProps} from '../../../components/Badge';
import {Button} from '../../../components/Button';
import {MetaText} from '../../../components/MetaText';
import {Column, Row} from '../../../components/Stack';
import {Stepper} from '../../../components/Stepper';
import type {TableColumn} from '../../../components/Table';
import {common, formatCount} from '../../../constants/strings/common';
import {cartText} from '../../../constants/strings/pos';
import {purchases, reordering} from '../../../constants/strings/purchasing';
import {colors, spacing} from '../../../constants/theme';
import type {Formatter} from '../../../format/Formatter';
import {describeLineUnit} from '../../../format/lines';
import {useFormat} from '../../../hooks/useSessionState';
import type {ChosenLine, ReorderGroup} from './reorderGroups';

const URGENT_DAYS_OF_COVER = 7;

type ChangeQty = (productId: string, qty: number) => void;

function getCoverBadge({availableQty, daysOfCover}: ChosenLine): BadgeProps {
  if (availableQty <= 0) {
    return {label: reordering.outOfStock, tone: 'error'};
  }
  return daysOfCover === null
    ? {label: reordering.noRecentSales, tone: 'neutral'}
    : {label: reordering.daysLeft(daysOfCover), tone: daysOfCover <= URGENT_DAYS_OF_COVER ? 'error' : 'warning'};
}

function describeUnitCost(line: ChosenLine, format: Formatter): string {
  const unit = describeLineUnit(line, format);
  return line.unitCost === null
    ? reordering.orderUnit(unit)
    : cartText.priceEach(format.formatMoney(line.unitCost), unit);
}

/** The quantity to order, or a link to the draft that already holds the product. */
function QtyControl({line, onChange}: {line: ChosenLine; onChange: ChangeQty}): ReactElement {
  const navigation = useNavigation();
  const {draft, productId} = line;
  return draft ? (
    <Button
      variant="text"
      label={reordering.onDraft(draft.number)}
      onPress={() => navigation.navigate('PurchaseOrderDetail', {purchaseOrderId: draft.id})}
    />
  ) : (
    <Stepper
      key={productId}
      isZeroValid
      name={line.name}
      value={line.qtyOrdered}
      onChange={qty => onChange(productId, qty)}
    />
  );
}

export function buildReorderColumns(
  format: Formatter,
  salesDayCount: number,
  onChange: ChangeQty,
): TableColumn<ChosenLine>[] {
  const buildQtyColumn = (
    header: string,
    width: number,
    getQty: (line: ChosenLine) => number,
  ): TableColumn<ChosenLine> => ({
    header,
    width,
    isNumeric: true,
    render: line => (getQty(line) === 0 ? common.emptyValue : format.formatQty(getQty(line))),
  });
  return [
    {
      header: purchases.product,
      render: line => (
        <>
          <AppText weight="medium" numberOfLines={2}>
            {line.name}
          </AppText>
          <MetaText parts={[line.sku, describeUnitCost(line, format)]} />
        </>
      ),
    },
    {header: reordering.available, width: 64, isNumeric: true, render: line => format.formatQty(line.availableQty)},
    buildQtyColumn(reordering.onOrder, 60, line => line.onOrder),
    buildQtyColumn(reordering.reorderLevel, 68, line => line.reorderLevel),
    buildQtyColumn(reordering.sold(salesDayCount), 88, line => line.unitsSold),
    {header: reordering.daysOfCover, width: 120, render: line => <Badge {...getCoverBadge(line)} />},
    {
      header: reordering.suggestedQty,
      width: 140,
      isNumeric: true,
      render: line => <QtyControl line={line} onChange={onChange} />,
    },
  ];
}

interface ReorderLineRowProps {
  line: ChosenLine;
  salesDayCount: number;
  onChange: ChangeQty;
}

export function ReorderLineRow({line, salesDayCount, onChange}: ReorderLineRowProps): ReactElement {
  const format = useFormat();
  return (
    <Column gap="xs" style={styles.row}>
      <Row>
        <AppText size="label" weight="medium" numberOfLines={2} style={styles.flexible}>
          {line.name}
        </AppText>
        <Badge {...getCoverBadge(line)} />
      </Row>
      <Row>
        <Column gap="none" isFlexible>
          <MetaText
            numberOfLines={2}
            parts={[
              reordering.availableQty(format.formatQty(line.availableQty)),
              line.onOrder > 0 && reordering.onOrderQty(format.formatQty(line.onOrder)),
            ]}
          />
          <MetaText parts={[reordering.soldQty(format.formatQty(line.unitsSold), salesDayCount)]} />
          <MetaText numberOfLines={2} parts={[describeUnitCost(line, format)]} />
        </Column>
        <QtyControl line={line} onChange={onChange} />
      </Row>
    </Column>
  );
}

export function ReorderGroupRow({group, onOrder}: {group: ReorderGroup; onOrder(): void}): ReactElement {
  const format = useFormat();
  const {supplierId, supplierName, lines, orderedLines, total} = group;
  return (
    <Row style={[styles.row, styles.group]}>
      <Column gap="none" isFlexible>
        <AppText role="heading" size="label" weight="bold" color="primary" numberOfLines={2}>
          {supplierName ?? reordering.noSupplier}
        </AppText>
        <MetaText parts={[formatCount(lines.length, 'product'), total > 0 && format.formatMoney(total)]} />
      </Column>
      {orderedLines.length > 0 && (
        <Button
          variant="outline"
          label={supplierId ? reordering.createDraft : reordering.chooseSupplier}
          onPress={onOrder}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  group: {backgroundColor: colors.primaryTint},
  flexible: {flex: 1},
});
