import {MAX_PACKS} from '@cratewell/domain';
import type {ReactElement} from 'react';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {FieldRow} from '../../components/fields/Field';
import {NumberField} from '../../components/fields/NumberField';
import {TextField} from '../../components/fields/TextField';
import {IconButton} from '../../components/IconButton';
import {Column, Row} from '../../components/Stack';
import {productEditor} from '../../constants/strings/inventory';
import type {Editor} from '../../hooks/useEditor';
import {createId} from '../../sync/createId';
import {BarcodeField} from './BarcodeField';
import {BelowCostNotice} from './BelowCostNotice';
import type {ProductValues} from './productForm';

interface PackFieldsProps {
  productId: string;
  editor: Editor<ProductValues>;
}

/** The product editor's cases and pallets. */
export function PackFields({productId, editor: {values, bindField}}: PackFieldsProps): ReactElement {
  const {value: packs, onChange: changePacks} = bindField('packs');

  function addPack(): void {
    const name = packs.length === 0 ? productEditor.defaultPackName : '';
    changePacks([...packs, {id: createId(), name, unitCount: null, salePrice: null, barcode: null}]);
  }

  return (
    <Card
      title={productEditor.packs}
      accessory={
        packs.length < MAX_PACKS && (
          <Button variant="text" icon="plus" label={productEditor.addPack} onPress={addPack} />
        )
      }>
      {packs.length === 0 && <AppText color="textSecondary">{productEditor.packsHint}</AppText>}
      {packs.map((pack, index) => (
        <Column key={pack.id} gap="sm">
          <Row>
            <Column isFlexible>
              <AppText weight="medium">{productEditor.packTitle(index + 1)}</AppText>
            </Column>
            <IconButton
              icon="trash-can-outline"
              label={productEditor.removePack(index + 1)}
              onPress={() => changePacks(packs.filter(({id}) => id !== pack.id))}
            />
          </Row>
          <FieldRow isCompact>
            <TextField label={productEditor.packName} {...bindField(`packs.${index}.name`)} />
            <NumberField
              kind="integer"
              label={productEditor.packUnitCount}
              {...bindField(`packs.${index}.unitCount`)}
            />
          </FieldRow>
          <FieldRow>
            <NumberField kind="money" label={productEditor.packPrice} {...bindField(`packs.${index}.salePrice`)} />
            <BarcodeField label={productEditor.packBarcode} {...bindField(`packs.${index}.barcode`)} />
          </FieldRow>
          <BelowCostNotice productId={productId} prices={[pack]} avgCost={values.avgCost} />
        </Column>
      ))}
    </Card>
  );
}
