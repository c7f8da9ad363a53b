import {MAX_DOCUMENT_LINES, nameSchema, rateBpSchema} from '@cratewell/domain';
import {chunk} from 'es-toolkit';
import {useState, type ReactElement} from 'react';
import {z} from 'zod';

import {EditorSheet} from '../../components/EditorSheet';
import {Field, FieldRow} from '../../components/fields/Field';
import {NumberField} from '../../components/fields/NumberField';
import {SwitchField} from '../../components/fields/SwitchField';
import {TextField} from '../../components/fields/TextField';
import {HeaderAction} from '../../components/Header';
import {ProgressBar} from '../../components/ProgressBar';
import {common} from '../../constants/strings/common';
import {taxRates} from '../../constants/strings/settings';
import {useSession} from '../../hooks/contexts';
import {useAction, useSubmitOperation} from '../../hooks/useAction';
import {useEditor} from '../../hooks/useEditor';
import {useFormat} from '../../hooks/useSessionState';
import type {SheetScreenProps} from '../../navigation/routes';
import {requestConfirmation, showToast} from '../../store/overlays';
import {applyTaxRate, listProductIdsByRate} from './taxRates';
import {useProductCountsByRate} from './useProductCountsByRate';

export function TaxRateEditorSheet({navigation, route}: SheetScreenProps<'TaxRateEditor'>): ReactElement {
  const original = route.params.rate;
  const session = useSession();
  const format = useFormat();
  const submitOperation = useSubmitOperation();
  const {data: productCounts} = useProductCountsByRate();
  const [progress, setProgress] = useState<number | null>(null);
  const [otherRates] = useState(() => session.business.taxRates.filter(({name}) => name !== original?.name));
  const equalRate = otherRates.find(({rateBp}) => rateBp === original?.rateBp);
  const isNameTaken = (name: string): boolean =>
    otherRates.some(other => other.name.toLowerCase() === name.trim().toLowerCase());

  /** Returns the number of products that had `fromTaxRateBp`. */
  async function updateProducts(fromTaxRateBp: number, toTaxRateBp: number): Promise<number> {
    const productIds = await listProductIdsByRate(session.database, fromTaxRateBp);
    const batches = chunk(productIds, MAX_DOCUMENT_LINES);
    for (const [batchIndex, batch] of batches.entries()) {
      setProgress(batchIndex / batches.length);
      const lines = batch.map(productId => ({productId}));
      await submitOperation('changeProductTaxRates', {fromTaxRateBp, toTaxRateBp, lines});
    }
    return productIds.length;
  }

  const editor = useEditor({
    actionName: taxRates.saveAction,
    schema: z.object({
      name: nameSchema.refine(name => !isNameTaken(name)),
      rateBp: rateBpSchema,
      isDefault: z.boolean(),
      updatesProducts: z.boolean(),
    }),
    initialValues: {
      name: original?.name ?? '',
      rateBp: original?.rateBp ?? null,
      isDefault: original?.rateBp === session.business.defaultTaxRateBp,
      updatesProducts: !equalRate,
    },
    toRequest: values => values,
    async submit({updatesProducts, ...rate}) {
      // Products go first: after a lost connection the old rate is still listed, and saving again finishes the rest.
      const updatedCount =
        original && updatesProducts && rate.rateBp !== original.rateBp
          ? await updateProducts(original.rateBp, rate.rateBp).finally(() => setProgress(null))
          : 0;
      const {business} = session;
      await submitOperation('saveBusiness', {version: business.version, ...applyTaxRate(business, original, rate)});
      return updatedCount;
    },
    onSaved(updatedCount) {
      navigation.goBack();
      showToast(taxRates.saved(updatedCount));
    },
  });

  const remove = useAction(taxRates.removeAction, async (name: string, rateBp: number) => {
    const isConfirmed = await requestConfirmation({
      title: taxRates.removeTitle(name),
      message: taxRates.removeMessage(format.formatPercent(rateBp)),
      confirmLabel: common.remove,
      isDestructive: true,
    });
    if (isConfirmed) {
      const {version, taxRates: currentRates} = session.business;
      await submitOperation('saveBusiness', {version, taxRates: currentRates.filter(rate => rate.name !== name)});
      navigation.goBack();
    }
  });

  const nameField = editor.bindField('name');
  const originalName = original?.name;
  const productCount = (original && productCounts?.get(original.rateBp)) ?? 0;
  return (
    <EditorSheet
      title={original ? taxRates.editTitle : taxRates.add}
      editor={editor}
      actions={
        originalName && (
          <HeaderAction
            icon="trash-can-outline"
            label={common.remove}
            onPress={() => remove.run(originalName, original.rateBp)}
          />
        )
      }>
      <FieldRow isCompact>
        <TextField
          {...nameField}
          label={taxRates.name}
          placeholder={taxRates.namePlaceholder}
          autoFocus={!originalName}
          error={isNameTaken(nameField.value) ? taxRates.duplicateName : nameField.error}
        />
        <NumberField kind="percent" label={taxRates.rate} {...editor.bindField('rateBp')} />
      </FieldRow>
      <SwitchField label={taxRates.isDefault} {...editor.bindField('isDefault')} />
      {original && productCount > 0 && editor.values.rateBp !== original.rateBp && (
        <SwitchField
          label={taxRates.updateProducts(productCount, format.formatPercent(original.rateBp))}
          hint={equalRate ? taxRates.sharedRateHint(equalRate.name) : taxRates.updateProductsHint}
          {...editor.bindField('updatesProducts')}
        />
      )}
      {progress !== null && (
        <Field label={taxRates.updating}>
          <ProgressBar label={taxRates.updating} fraction={progress} />
        </Field>
      )}
    </EditorSheet>
  );
}
