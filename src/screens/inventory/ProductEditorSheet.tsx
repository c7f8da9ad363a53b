import {OPERATIONS, PRODUCT_DEFAULTS} from '@cratewell/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';

import {Card} from '../../components/Card';
import type {Choice} from '../../components/Chip';
import {EditorSheet} from '../../components/EditorSheet';
import {FieldRow} from '../../components/fields/Field';
import {NumberField} from '../../components/fields/NumberField';
import {SelectField} from '../../components/fields/SelectField';
import {SwitchField} from '../../components/fields/SwitchField';
import {TextField} from '../../components/fields/TextField';
import {QuerySheet} from '../../components/Sheet';
import {common} from '../../constants/strings/common';
import {inventory, productEditor} from '../../constants/strings/inventory';
import type {SqlReader} from '../../database/Database';
import {findProductStock} from '../../database/productStock';
import {listRecordsByName} from '../../database/records';
import {useNewId, useSubmitOperation} from '../../hooks/useSubmitOperation';
import {useEditor} from '../../hooks/useEditor';
import {useWarehouseName} from '../../hooks/useLookups';
import {useLocalQuery} from '../../hooks/useQueries';
import {useBusiness, useFormat} from '../../hooks/useSessionState';
import type {SheetScreenProps} from '../../navigation/routes';
import {showToast} from '../../store/overlays';
import {useCategoryChoices} from '../../widgets/filterChips';
import {BarcodeField} from './BarcodeField';
import {BelowCostNotice} from './BelowCostNotice';
import {PackFields} from './PackFields';
import {getRefusedProductField, toProductRequest, toProductValues, type ProductValues} from './productForm';

const UNIT_CHOICES = productEditor.units.map(unit => ({value: unit, label: unit}));

interface ProductDraft {
  values: ProductValues;
  version: number;
  /** Whether any is on hand, reserved or on order, so that it must go on tracking stock. */
  hasStock: boolean;
}

async function readProductDraft(sql: SqlReader, productId: string): Promise<ProductDraft | null> {
  const item = await findProductStock(sql, productId);
  if (!item) {
    return null;
  }
  return {
    values: toProductValues({...item.product, avgCost: item.avgCost}),
    version: item.product.version,
    hasStock: Object.values(item.stock).some(qty => qty !== 0),
  };
}

async function createProductDraft(sql: SqlReader, defaults: Partial<ProductValues>): Promise<ProductDraft> {
  const openingStock = (await listRecordsByName(sql, 'warehouses'))
    .filter(warehouse => warehouse.active)
    .map(warehouse => ({warehouseId: warehouse.id, qty: null}));
  const values = {...PRODUCT_DEFAULTS, salePrice: null, avgCost: null, openingStock, ...defaults};
  return {values, version: 0, hasStock: false};
}

/** Returns the business's tax rates, with no tax and `currentRateBp` when they are not among them. */
function useTaxRateChoices(currentRateBp: number): Choice<number>[] {
  const format = useFormat();
  const taxRates = useBusiness(business => business.taxRates);
  const otherRates = [...new Set([currentRateBp, 0])].filter(rateBp => !taxRates.some(rate => rate.rateBp === rateBp));
  return [
    ...taxRates.map(({name, rateBp}) => ({value: rateBp, label: `${name} ${format.formatPercent(rateBp)}`})),
    ...otherRates.map(rateBp => ({value: rateBp, label: rateBp ? format.formatPercent(rateBp) : productEditor.noTax})),
  ];
}

function ProductForm({id, title, draft}: {id: string; title: string; draft: ProductDraft}): ReactElement {
  const navigation = useNavigation();
  const submitOperation = useSubmitOperation();
  const getWarehouseName = useWarehouseName();
  const editor = useEditor({
    actionName: productEditor.action,
    schema: OPERATIONS.saveProduct.schema,
    initialValues: draft.values,
    initialVersion: draft.version,
    toRequest: (values, saved) => toProductRequest(id, values, saved),
    toValues: toProductValues,
    getRefusedField: (details): string | undefined => getRefusedProductField(details, editor.values),
    submit: payload => submitOperation('saveProduct', payload).then(() => payload.name),
    onSaved(name) {
      navigation.goBack();
      showToast(productEditor.saved(name));
    },
  });
  const {values, bindField} = editor;
  const categoryChoices = useCategoryChoices(common.none);
  const taxRateChoices = useTaxRateChoices(values.taxRateBp);
  const tracksStock = bindField('tracksStock');
  return (
    <EditorSheet title={title} editor={editor}>
      <TextField label={inventory.name} autoFocus={draft.version === 0} {...bindField('name')} />
      <FieldRow>
        <TextField label={inventory.sku} autoCapitalize="characters" {...bindField('sku')} />
        <BarcodeField label={productEditor.barcode} {...bindField('barcode')} />
      </FieldRow>
      <FieldRow isCompact>
        <SelectField
          label={inventory.category}
          choices={categoryChoices}
          createValue={String}
          {...bindField('category')}
        />
        <SelectField label={productEditor.unit} choices={UNIT_CHOICES} createValue={String} {...bindField('unit')} />
      </FieldRow>
      <FieldRow isCompact>
        <NumberField kind="money" label={productEditor.salePrice} {...bindField('salePrice')} />
        <NumberField kind="money" label={productEditor.costPrice} {...bindField('avgCost')} />
      </FieldRow>
      <BelowCostNotice productId={id} prices={[{salePrice: values.salePrice, unitCount: 1}]} avgCost={values.avgCost} />
      <FieldRow isCompact>
        <SelectField label={productEditor.taxRate} choices={taxRateChoices} {...bindField('taxRateBp')} />
        <NumberField
          kind="qty"
          label={productEditor.reorderLevel}
          isDisabled={!values.tracksStock}
          {...bindField('reorderLevel')}
        />
      </FieldRow>
      <SwitchField label={productEditor.active} hint={productEditor.activeHint} {...bindField('active')} />
      <SwitchField
        label={productEditor.tracksStock}
        hint={productEditor.tracksStockHint}
        {...tracksStock}
        onChange={value => (!value && draft.hasStock ? showToast(productEditor.hasStock) : tracksStock.onChange(value))}
      />

      {values.tracksStock && values.openingStock.length > 0 && (
        <Card title={productEditor.openingStock}>
          {values.openingStock.map(({warehouseId}, index) => (
            <NumberField
              key={warehouseId}
              kind="qty"
              label={getWarehouseName(warehouseId)}
              placeholder="0"
              suffix={values.unit}
              {...bindField(`openingStock.${index}.qty`)}
            />
          ))}
        </Card>
      )}
      <PackFields productId={id} editor={editor} />
    </EditorSheet>
  );
}

export function ProductEditorSheet({route}: SheetScreenProps<'ProductEditor'>): ReactElement {
  const {productId, barcode = null} = route.params;
  const newId = useNewId();
  const taxRateBp = useBusiness(business => business.defaultTaxRateBp);
  // `newId` makes each opening read afresh, rather than start from a cached older version.
  const query = useLocalQuery(['productDraft', newId], [], sql =>
    productId ? readProductDraft(sql, productId) : createProductDraft(sql, {barcode, taxRateBp}),
  );
  const title = productId ? productEditor.editTitle : productEditor.newTitle;
  return (
    <QuerySheet title={title} query={query}>
      {draft => <ProductForm id={productId ?? newId} title={title} draft={draft} />}
    </QuerySheet>
  );
}
