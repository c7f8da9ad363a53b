import {BASIS_POINTS, calculateGrossAmount, MAX_TOTAL, priceSchema, qtySchema} from '@cratewell/domain';
import {isEqual} from 'es-toolkit';
import {useState, type ReactElement} from 'react';

import {Button} from '../components/Button';
import {Dialog} from '../components/Dialog';
import {FieldRow} from '../components/fields/Field';
import {FieldOrder} from '../components/fields/FieldOrder';
import {NumberField} from '../components/fields/NumberField';
import {SelectField} from '../components/fields/SelectField';
import {SegmentedControl} from '../components/SegmentedControl';
import {ValueRow} from '../components/ValueRow';
import {common} from '../constants/strings/common';
import {fieldErrors} from '../constants/strings/errors';
import {cartText} from '../constants/strings/pos';
import {describeValue} from '../format/describeError';
import {DISCARD_QUESTION} from '../hooks/useLeaveGuard';
import {useAccess, useFormat} from '../hooks/useSessionState';
import {buildCartLine, NO_DISCOUNT, type CartLine, type CartLineInput} from '../store/cartLines';
import {requestConfirmation} from '../store/overlays';

const DISCOUNT_KINDS = [
  {value: 'money', label: cartText.discountAmount},
  {value: 'percent', label: cartText.discountPercent},
] as const;

interface CartLineDialogProps {
  line: CartLine;
  onApply(changes: Partial<CartLineInput>): void;
  onClose(): void;
}

/** Edits a line's pack, quantity, price and discount. */
export function CartLineDialog({line: {input, product, pricing}, onApply, onClose}: CartLineDialogProps): ReactElement {
  const format = useFormat();
  const can = useAccess();
  const [packId, setPackId] = useState(input.packId);
  const [qty, setQty] = useState<number | null>(input.qty);
  const [priceOverride, setPriceOverride] = useState(input.priceOverride);
  const [discountKind, setDiscountKind] = useState(input.discount.kind);
  const [discountValue, setDiscountValue] = useState(input.discount.value || null);

  const usualPrice = buildCartLine({...input, packId, qty: 1, discount: NO_DISCOUNT}, product, pricing).quote.unitPrice;
  const qtyError = describeValue(qtySchema, qty);
  const unitPrice = priceOverride ?? usualPrice;
  const priceError =
    describeValue(priceSchema, unitPrice) ?? ((qty ?? 0) * unitPrice > MAX_TOTAL ? fieldErrors.tooLarge : undefined);
  const changes = {packId, qty: qty ?? 0, priceOverride, discount: {kind: discountKind, value: discountValue ?? 0}};
  const preview =
    qtyError || priceError || Number.isNaN(discountValue)
      ? null
      : buildCartLine({...input, ...changes}, product, pricing);
  const maxDiscount =
    discountKind === 'percent' ? BASIS_POINTS : preview ? calculateGrossAmount(preview.salesLine) : Infinity;
  const discountError = (discountValue ?? 0) > maxDiscount ? cartText.discountTooLarge : undefined;
  const isValid = preview !== null && !discountError;
  const quotedPrice = preview?.quote.unitPrice ?? usualPrice;

  function applyChanges(lineChanges: Partial<CartLineInput>): void {
    onClose();
    onApply(lineChanges);
  }

  async function confirmAndClose(): Promise<void> {
    if (isEqual({...input, ...changes}, input) || (await requestConfirmation(DISCARD_QUESTION))) {
      onClose();
    }
  }

  function changePack(newPackId: string | null): void {
    setPackId(newPackId);
    setPriceOverride(null);
  }

  const applyIfValid = (): void =>
    void (isValid && applyChanges({...changes, priceOverride: priceOverride === quotedPrice ? null : priceOverride}));
  const packChoices = product.packs.map(pack => ({
    value: pack.id,
    label: `${pack.name} (${format.formatQty(pack.unitCount)})`,
  }));
  return (
    <Dialog
      title={product.name}
      onClose={confirmAndClose}
      actions={
        <>
          <Button
            isFlexible
            variant="outline"
            icon="trash-can-outline"
            label={common.remove}
            onPress={() => applyChanges({qty: 0})}
          />
          <Button isFlexible label={cartText.apply} isDisabled={!isValid} onPress={applyIfValid} />
        </>
      }>
      <FieldOrder>
        {packChoices.length > 0 && (
          <SelectField
            label={cartText.soldAs}
            choices={[{value: null, label: cartText.singleUnit(product.unit)}, ...packChoices]}
            value={packId}
            onChange={changePack}
          />
        )}
        <FieldRow isCompact>
          <NumberField kind="qty" label={cartText.quantity} value={qty} onChange={setQty} error={qtyError} />
          <NumberField
            kind="money"
            label={cartText.unitPrice}
            placeholder={format.formatMoneyInput(quotedPrice)}
            value={priceOverride}
            onChange={setPriceOverride}
            error={priceError}
            hint={
              priceOverride === null
                ? undefined
                : can('override')
                  ? cartText.usualPrice(format.formatMoney(quotedPrice))
                  : cartText.priceNeedsApproval
            }
          />
        </FieldRow>
        <SegmentedControl
          choices={DISCOUNT_KINDS}
          value={discountKind}
          onChange={kind => {
            setDiscountKind(kind);
            setDiscountValue(null);
          }}
        />
        <NumberField
          kind={discountKind}
          label={cartText.discount}
          value={discountValue}
          onChange={setDiscountValue}
          onSubmit={applyIfValid}
          error={discountError}
        />
      </FieldOrder>
      <ValueRow
        emphasis="strong"
        label={cartText.lineTotal}
        value={preview ? format.formatMoney(preview.salesLine.lineTotal) : common.emptyValue}
      />
    </Dialog>
  );
}
