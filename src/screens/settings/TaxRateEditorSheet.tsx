import {MAX_DOCUMENT_LINES, nameSchema, rateBpSchema, type TaxRate} from '@cratewell/domain';
import {chunk, pick} from 'es-toolkit';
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
import {useAction} from '../../hooks/useAction';
import {useSubmitOperation} from '../../hooks/useSubmitOperation';
import {useEditor} from '../../hooks/useEditor';
import {useFormat} from '../../hooks/useSessionState';
import type {SheetScreenProps} from '../../navigation/routes';
import {requestConfirmation, showToast} from '../../store/overlays';
import {applyTaxRate, listProductIdsByRate, type ListedTaxRate, type TaxSettings} from './taxRates';
import {useProductCountsByRate} from './useProductCountsByRate';

interface TaxRateValues {
  name: string;
  rateBp: number | null;
  isDefault: boolean;
  updatesProducts: boolean;
  /** The settings and the rate that the edit applies to. A version conflict replaces both. */
  base: {settings: TaxSettings; original: ListedTaxRate | undefined};
}

function listOtherRates({settings, original}: TaxRateValues['base']): TaxRate[] {
  return settings.taxRates.filter(({name}) => name !== original?.name);
}

function findEqualRate(base: TaxRateValues['base']): TaxRate | undefined {
  return listOtherRates(base).find(({rateBp}) => rateBp === base.original?.rateBp);
}

function isNameTaken({name, base}: Pick<TaxRateValues, 'name' | 'base'>): boolean {
  return listOtherRates(base).some(other => other.name.toLowerCase() === name.trim().toLowerCase());
}

function buildValues(business: TaxSettings, openedRate: ListedTaxRate | undefined): TaxRateValues {
  const original = business.taxRates.find(({name}) => name === openedRate?.name) ?? openedRate;
  const base = {settings: pick(business, ['taxRates', 'defaultTaxRateBp']), original};
  return {
    name: original?.name ?? '',
    rateBp: original?.rateBp ?? null,
    isDefault: original?.rateBp === business.defaultTaxRateBp,
    updatesProducts: !findEqualRate(base),
    base,
  };
}

const taxRateFormSchema = z
  .object({
    version: z.int(),
    name: nameSchema,
    rateBp: rateBpSchema,
    isDefault: z.boolean(),
    updatesProducts: z.boolean(),
    base: z.custom<TaxRateValues['base']>(),
  })
  .refine(values => !isNameTaken(values), {path: ['name']});

export function TaxRateEditorSheet({navigation, route}: SheetScreenProps<'TaxRateEditor'>): ReactElement {
  const session = useSession();
  const format = useFormat();
  const submitOperation = useSubmitOperation();
  const {data: productCounts} = useProductCountsByRate();
  const [progress, setProgress] = useState<number | null>(null);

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
    schema: taxRateFormSchema,
    initialValues: buildValues(session.business, route.params.rate),
    initialVersion: session.business.version,
    toValues: (business: TaxSettings) => buildValues(business, route.params.rate),
    toRequest: (values, {version}) => ({...values, version}),
    async submit({version, updatesProducts, base: {settings, original}, ...rate}) {
      const isCurrent = version >= session.business.version;
      // Products go first: after a lost connection the old rate is still listed, and saving again finishes the rest.
      const updatedCount =
        isCurrent && original && updatesProducts && rate.rateBp !== original.rateBp
          ? await updateProducts(original.rateBp, rate.rateBp).finally(() => setProgress(null))
          : 0;
      await submitOperation('saveBusiness', {version, ...applyTaxRate(settings, original, rate)});
      return updatedCount;
    },
    onSaved(updatedCount) {
      navigation.goBack();
      showToast(taxRates.saved(updatedCount));
    },
  });

  const removeRate = useAction(taxRates.removeAction, async (name: string, rateBp: number) => {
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
  const {original} = editor.values.base;
  const equalRate = findEqualRate(editor.values.base);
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
            onPress={() => removeRate.run(originalName, original.rateBp)}
          />
        )
      }>
      <FieldRow isCompact>
        <TextField
          {...nameField}
          label={taxRates.name}
          placeholder={taxRates.namePlaceholder}
          autoFocus={!originalName}
          error={isNameTaken(editor.values) ? taxRates.duplicateName : nameField.error}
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
