import {
  getPriceBreakKey,
  getPricesId,
  MAX_PRICE_BREAKS,
  OPERATIONS,
  type PriceList,
  type Product,
  type ProductCost,
  type ProductPrices,
} from '@cratewell/domain';
import {useNavigation} from '@react-navigation/native';
import {upperFirst} from 'es-toolkit';
import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';

import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EditorSheet} from '../../components/EditorSheet';
import {NumberField} from '../../components/fields/NumberField';
import {IconButton} from '../../components/IconButton';
import {MetaText} from '../../components/MetaText';
import {Notice} from '../../components/Notice';
import {QuerySheet} from '../../components/Sheet';
import {Column, Row} from '../../components/Stack';
import {priceLists, prices} from '../../constants/strings/wholesale';
import {spacing, textSizes} from '../../constants/theme';
import {
  buildPercentageRow,
  isBelowCost,
  listPackBreaks,
  listSellingUnits,
  type PriceRow,
} from '../../database/priceLists';
import {findRecord} from '../../database/records';
import {useSubmitOperation} from '../../hooks/useSubmitOperation';
import {useEditor, type Editor} from '../../hooks/useEditor';
import {useLocalQuery} from '../../hooks/useQueries';
import {useFormat} from '../../hooks/useSessionState';
import type {SheetScreenProps} from '../../navigation/routes';
import {showToast} from '../../store/overlays';
import {describeSellingUnit, getCostBadge} from './priceRows';

interface PriceBreakValues {
  packId: string | null;
  minQty: number | null;
  unitPrice: number | null;
}

type PricesEditor = Editor<{priceBreaks: PriceBreakValues[]}>;

interface ProductPricesData {
  priceList: PriceList;
  product: Product;
  productCost: ProductCost | null;
  productPrices: ProductPrices | null;
}

function PriceBreakFields({editor, index, cost}: {editor: PricesEditor; index: number; cost: number}): ReactElement {
  const format = useFormat();
  const labelHeight = textSizes.caption.lineHeight * useWindowDimensions().fontScale;
  const priceBreaks = editor.bindField('priceBreaks');
  const minQty = editor.bindField(`priceBreaks.${index}.minQty`);
  const unitPrice = editor.bindField(`priceBreaks.${index}.unitPrice`);
  const keys = priceBreaks.value.map(getPriceBreakKey);
  const isDuplicate =
    minQty.value !== null && keys.some((key, otherIndex) => otherIndex < index && key === keys[index]);
  return (
    <Column gap="sm">
      <Row style={styles.fields}>
        <Column isFlexible>
          <NumberField
            kind="qty"
            label={prices.minQty}
            {...minQty}
            error={isDuplicate ? prices.duplicateQty : minQty.error}
          />
        </Column>
        <Column isFlexible>
          <NumberField kind="money" label={prices.price} {...unitPrice} />
        </Column>
        <Column style={[styles.removeButton, {paddingTop: labelHeight}]}>
          <IconButton
            icon="trash-can-outline"
            label={prices.removePrice}
            onPress={() => priceBreaks.onChange(priceBreaks.value.filter((_, otherIndex) => otherIndex !== index))}
          />
        </Column>
      </Row>
      {unitPrice.value !== null && isBelowCost({unitPrice: unitPrice.value, cost}) && (
        <Notice tone="warning" message={prices.belowCostOf(format.formatMoney(cost))} />
      )}
    </Column>
  );
}

/** The prices of the unit or of one pack. `percentageRow` is what the list charges where no break applies. */
function SellingUnitCard({editor, percentageRow}: {editor: PricesEditor; percentageRow: PriceRow}): ReactElement {
  const format = useFormat();
  const {pack, standardPrice, unitPrice, cost} = percentageRow;
  const packId = pack?.id ?? null;
  const {value: priceBreaks, onChange} = editor.bindField('priceBreaks');
  const indexes = priceBreaks.flatMap((priceBreak, index) => (priceBreak.packId === packId ? index : []));
  const badge = indexes.length === 0 && getCostBadge(percentageRow);
  return (
    <Card title={upperFirst(describeSellingUnit(percentageRow, format))} accessory={badge && <Badge {...badge} />}>
      <MetaText
        parts={[
          prices.labelledAmount(prices.standardPrice, format.formatMoney(standardPrice)),
          unitPrice !== standardPrice && prices.labelledAmount(prices.discountedPrice, format.formatMoney(unitPrice)),
          prices.labelledAmount(prices.cost, format.formatMoney(cost)),
        ]}
      />
      {indexes.map(index => (
        <PriceBreakFields key={index} editor={editor} index={index} cost={cost} />
      ))}
      <Button
        variant="tonal"
        icon="plus"
        label={indexes.length === 0 ? prices.setPrice : prices.addBreak}
        isDisabled={priceBreaks.length >= MAX_PRICE_BREAKS}
        onPress={() => onChange([...priceBreaks, {packId, minQty: indexes.length === 0 ? 0 : null, unitPrice: null}])}
        style={styles.addButton}
      />
    </Card>
  );
}

function ProductPricesEditor({priceList, product, productCost, productPrices}: ProductPricesData): ReactElement {
  const navigation = useNavigation();
  const submitOperation = useSubmitOperation();
  const sellingUnits = listSellingUnits(product, productCost);
  // Grouping by pack also drops the breaks of a deleted pack, which the server would refuse.
  const toValues = (record: ProductPrices | null): PricesEditor['values'] => ({
    priceBreaks: sellingUnits.flatMap(({pack}) => listPackBreaks(record, pack)),
  });
  const editor = useEditor({
    actionName: prices.saveAction,
    schema: OPERATIONS.savePrices.schema,
    initialValues: toValues(productPrices),
    initialVersion: productPrices?.version,
    toValues,
    toRequest: (values, {version}) => ({...values, priceListId: priceList.id, productId: product.id, version}),
    submit: payload => submitOperation('savePrices', payload),
    onSaved() {
      navigation.goBack();
      showToast(prices.saved);
    },
  });
  return (
    <EditorSheet hasCards title={prices.editorTitle(priceList.name)} editor={editor}>
      <Column gap="xs">
        <AppText size="heading" weight="medium">
          {product.name}
        </AppText>
        <MetaText parts={[product.sku, product.category]} />
      </Column>
      {sellingUnits.map(sellingUnit => (
        <SellingUnitCard
          key={sellingUnit.pack?.id ?? ''}
          editor={editor}
          percentageRow={buildPercentageRow(sellingUnit, -priceList.discountBp)}
        />
      ))}
    </EditorSheet>
  );
}

export function ProductPricesSheet({route}: SheetScreenProps<'ProductPrices'>): ReactElement {
  const {priceListId, productId} = route.params;
  // The route's key keeps a reopened editor from starting with the prices cached before the last save.
  const query = useLocalQuery(['productPrices', route.key], ['products', 'productCosts'], async sql => {
    const priceList = await findRecord(sql, 'priceLists', priceListId);
    const product = await findRecord(sql, 'products', productId);
    const productCost = await findRecord(sql, 'productCosts', productId);
    const productPrices = await findRecord(sql, 'prices', getPricesId(priceListId, productId));
    return priceList && product && {priceList, product, productCost, productPrices};
  });
  return (
    <QuerySheet title={priceLists.title} query={query}>
      {data => <ProductPricesEditor {...data} />}
    </QuerySheet>
  );
}

const styles = StyleSheet.create({
  fields: {alignItems: 'flex-start'},
  removeButton: {marginTop: 6, marginRight: -spacing.sm},
  addButton: {alignSelf: 'flex-start', marginTop: spacing.xs},
});
