import {CUSTOMER_DEFAULTS, CUSTOMER_TERM_FIELDS, OPERATIONS, type Customer} from '@cratewell/domain';
import {StackActions, useNavigation} from '@react-navigation/native';
import {omit, pick} from 'es-toolkit';
import type {ReactElement} from 'react';

import {AppText} from '../../components/AppText';
import {toChoices} from '../../components/Chip';
import {EditorSheet} from '../../components/EditorSheet';
import {FieldRow} from '../../components/fields/Field';
import {NumberField} from '../../components/fields/NumberField';
import {SelectField} from '../../components/fields/SelectField';
import {SwitchField} from '../../components/fields/SwitchField';
import {TextField} from '../../components/fields/TextField';
import {Notice} from '../../components/Notice';
import {QuerySheet} from '../../components/Sheet';
import {customerEditor} from '../../constants/strings/customers';
import {customerStrip} from '../../constants/strings/pos';
import {useNewId, useSubmitOperation} from '../../hooks/useSubmitOperation';
import {useEditor, type Editor} from '../../hooks/useEditor';
import {usePriceLists} from '../../hooks/useLookups';
import {useRecord} from '../../hooks/useQueries';
import {useAccess} from '../../hooks/useSessionState';
import type {SheetScreenProps} from '../../navigation/routes';
import {showToast} from '../../store/overlays';

type CustomerValues = Omit<typeof CUSTOMER_DEFAULTS, 'creditLimit' | 'paymentTermsDays'> &
  Record<'creditLimit' | 'paymentTermsDays', number | null>;

function toValues(customer: Customer): CustomerValues {
  return pick(customer, ['name', 'phone', 'email', 'taxId', 'address', ...CUSTOMER_TERM_FIELDS]);
}

function TermFields({editor}: {editor: Editor<CustomerValues>}): ReactElement {
  const priceListChoices = [{value: null, label: customerEditor.standardPrices}, ...toChoices(usePriceLists())];
  return (
    <>
      <AppText role="heading" size="label" weight="bold" color="primary">
        {customerEditor.termsTitle}
      </AppText>
      <FieldRow isCompact>
        <NumberField
          kind="money"
          label={customerEditor.creditLimit}
          hint={customerEditor.creditLimitHint}
          {...editor.bindField('creditLimit')}
        />
        <NumberField kind="integer" label={customerEditor.paymentTermsDays} {...editor.bindField('paymentTermsDays')} />
      </FieldRow>
      <SelectField<string | null>
        label={customerEditor.priceList}
        choices={priceListChoices}
        {...editor.bindField('priceListId')}
      />
      <SwitchField
        label={customerEditor.taxExempt}
        hint={customerEditor.taxExemptHint}
        {...editor.bindField('taxExempt')}
      />
    </>
  );
}

function CustomerEditor({customer}: {customer?: Customer}): ReactElement {
  const navigation = useNavigation();
  const submitOperation = useSubmitOperation();
  const canEditTerms = useAccess()('editCustomerTerms');
  const newId = useNewId();
  const id = customer?.id ?? newId;
  const editor = useEditor<CustomerValues, typeof OPERATIONS.saveCustomer.schema, unknown>({
    actionName: customerEditor.action,
    schema: OPERATIONS.saveCustomer.schema,
    initialValues: customer ? toValues(customer) : CUSTOMER_DEFAULTS,
    initialVersion: customer?.version,
    toValues,
    toRequest: (values, {version}) => ({...(canEditTerms ? values : omit(values, CUSTOMER_TERM_FIELDS)), id, version}),
    submit: payload => submitOperation('saveCustomer', payload),
    onSaved() {
      navigation.dispatch(customer ? StackActions.pop() : StackActions.replace('CustomerDetail', {customerId: id}));
      showToast(customerEditor.saved);
    },
  });
  return (
    <EditorSheet title={customer ? customerEditor.editTitle : customerStrip.add} editor={editor}>
      <FieldRow>
        <TextField
          autoFocus={!customer}
          label={customerStrip.name}
          autoCapitalize="words"
          {...editor.bindField('name')}
        />
        <TextField isOptional label={customerStrip.phone} inputMode="tel" {...editor.bindField('phone')} />
      </FieldRow>
      <FieldRow>
        <TextField
          isOptional
          label={customerEditor.email}
          inputMode="email"
          autoCapitalize="none"
          {...editor.bindField('email')}
        />
        <TextField isOptional label={customerEditor.taxId} autoCapitalize="characters" {...editor.bindField('taxId')} />
      </FieldRow>
      <TextField isOptional multiline label={customerEditor.address} {...editor.bindField('address')} />
      {canEditTerms ? <TermFields editor={editor} /> : <Notice tone="neutral" message={customerEditor.termsLocked} />}
    </EditorSheet>
  );
}

export function CustomerEditorSheet({route}: SheetScreenProps<'CustomerEditor'>): ReactElement {
  const {customerId} = route.params;
  const query = useRecord('customers', customerId);
  return customerId ? (
    <QuerySheet title={customerEditor.editTitle} query={query}>
      {customer => <CustomerEditor customer={customer} />}
    </QuerySheet>
  ) : (
    <CustomerEditor />
  );
}
