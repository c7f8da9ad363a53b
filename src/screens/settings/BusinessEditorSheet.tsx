import {
  formatDocumentNumber,
  hasPostings,
  isReservedPrefix,
  OPERATIONS,
  wouldRescaleAmounts,
  type Business,
} from '@cratewell/domain';
import {pick, uniq} from 'es-toolkit';
import type {ReactElement} from 'react';

import {Card} from '../../components/Card';
import {EditorSheet} from '../../components/EditorSheet';
import {FieldRow} from '../../components/fields/Field';
import {NumberField} from '../../components/fields/NumberField';
import {SelectField} from '../../components/fields/SelectField';
import {TextField} from '../../components/fields/TextField';
import {Notice} from '../../components/Notice';
import {currencyNames, settings, timeZoneNames} from '../../constants/strings/settings';
import {useSession} from '../../hooks/contexts';
import {useSubmitOperation} from '../../hooks/useSubmitOperation';
import {useEditor} from '../../hooks/useEditor';
import {useBusiness} from '../../hooks/useSessionState';
import type {SheetScreenProps} from '../../navigation/routes';
import {showToast} from '../../store/overlays';

const EDITED_FIELDS = [
  'name',
  'address',
  'phone',
  'email',
  'taxId',
  'invoicePrefix',
  'maxCashierDiscountBp',
  'receiptFooter',
  'currency',
  'timeZone',
] as const;

type BusinessValues = Omit<Pick<Business, (typeof EDITED_FIELDS)[number]>, 'maxCashierDiscountBp'> & {
  maxCashierDiscountBp: number | null;
};

const CURRENCY_CHOICES = Object.entries(currencyNames).map(([code, name]) => ({
  value: code,
  label: `${name} (${code})`,
}));
const TIME_ZONE_CHOICES = uniq([Intl.DateTimeFormat().resolvedOptions().timeZone, ...timeZoneNames]).map(name => ({
  value: name,
  label: name.replace(/_/g, ' '),
}));

function toValues(business: Business): BusinessValues {
  return pick(business, EDITED_FIELDS);
}

export function BusinessEditorSheet({navigation}: SheetScreenProps<'BusinessEditor'>): ReactElement {
  const {business} = useSession();
  const submitOperation = useSubmitOperation();
  const isLocked = useBusiness(hasPostings);
  const editor = useEditor({
    actionName: settings.saveAction,
    schema: OPERATIONS.saveBusiness.schema,
    initialValues: toValues(business),
    initialVersion: business.version,
    toValues,
    toRequest: (values, {version, savedValues}) => ({
      ...values,
      ...(isLocked && pick(savedValues, ['currency', 'timeZone'])),
      // Null would restore the default of 25%, so an empty field is left for the schema to reject.
      maxCashierDiscountBp: values.maxCashierDiscountBp ?? NaN,
      version,
    }),
    submit: request => submitOperation('saveBusiness', request),
    getRefusedField: ({fieldErrors}) => Object.keys(fieldErrors ?? {})[0],
    onSaved() {
      navigation.goBack();
      showToast(settings.saved);
    },
  });

  const prefixField = editor.bindField('invoicePrefix');
  const currencyField = editor.bindField('currency');
  const timeZoneField = editor.bindField('timeZone');
  const isRescaling = useBusiness(current => wouldRescaleAmounts(current, currencyField.value));
  const currencyError = isRescaling
    ? settings.otherDecimals(business.currency, currencyField.value)
    : currencyField.error && settings.unknownCurrency;
  const prefix = prefixField.value.trim();
  return (
    <EditorSheet hasCards title={settings.editorTitle} editor={editor}>
      <Card title={settings.profile}>
        <FieldRow>
          <TextField label={settings.name} autoCapitalize="words" {...editor.bindField('name')} />
          <TextField isOptional label={settings.taxId} autoCapitalize="characters" {...editor.bindField('taxId')} />
        </FieldRow>
        <FieldRow>
          <TextField isOptional label={settings.phone} inputMode="tel" {...editor.bindField('phone')} />
          <TextField
            isOptional
            label={settings.email}
            inputMode="email"
            autoCapitalize="none"
            {...editor.bindField('email')}
          />
        </FieldRow>
        <TextField isOptional multiline label={settings.address} {...editor.bindField('address')} />
      </Card>
      <Card title={settings.selling}>
        <FieldRow>
          <TextField
            {...prefixField}
            label={settings.invoicePrefix}
            autoCapitalize="characters"
            hint={settings.nextInvoiceHint(formatDocumentNumber(prefix, business.nextInvoiceNo))}
            error={isReservedPrefix(prefix) ? settings.reservedPrefix : prefixField.error}
          />
          <NumberField
            kind="percent"
            label={settings.discountLimit}
            hint={settings.discountLimitHint}
            {...editor.bindField('maxCashierDiscountBp')}
          />
        </FieldRow>
        <TextField
          isOptional
          multiline
          label={settings.receiptFooter}
          placeholder={settings.receiptFooterPlaceholder}
          {...editor.bindField('receiptFooter')}
        />
      </Card>
      <Card title={settings.region}>
        <Notice
          tone={isLocked ? 'neutral' : 'info'}
          icon={isLocked ? 'lock-outline' : 'lock-open-variant-outline'}
          message={isLocked ? settings.locked : settings.unlocked}
        />
        <FieldRow>
          <SelectField
            {...currencyField}
            label={settings.currency}
            choices={CURRENCY_CHOICES}
            createValue={text => text.toUpperCase()}
            isDisabled={isLocked}
            hint={isLocked ? undefined : settings.currencyHint}
            error={isLocked ? currencyField.error && settings.locked : currencyError}
          />
          <SelectField
            {...timeZoneField}
            label={settings.timeZone}
            choices={TIME_ZONE_CHOICES}
            createValue={text => text.replace(/ /g, '_')}
            isDisabled={isLocked}
            hint={isLocked ? undefined : settings.timeZoneHint}
            error={timeZoneField.error && (isLocked ? settings.locked : settings.unknownTimeZone)}
          />
        </FieldRow>
      </Card>
    </EditorSheet>
  );
}
