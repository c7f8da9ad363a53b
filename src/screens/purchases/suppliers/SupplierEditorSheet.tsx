import {OPERATIONS, SUPPLIER_DEFAULTS, type Supplier} from '@cratewell/domain';
import {useNavigation} from '@react-navigation/native';
import {pick} from 'es-toolkit';
import type {ReactElement, ReactNode} from 'react';

import {EditorSheet} from '../../../components/EditorSheet';
import {FieldRow} from '../../../components/fields/Field';
import {NumberField} from '../../../components/fields/NumberField';
import {TextField} from '../../../components/fields/TextField';
import {QuerySheet} from '../../../components/Sheet';
import {supplierText} from '../../../constants/strings/purchasing';
import {useNewId, useSubmitOperation} from '../../../hooks/useAction';
import {useEditor} from '../../../hooks/useEditor';
import {useRecord} from '../../../hooks/useQueries';
import type {SheetScreenProps} from '../../../navigation/routes';
import {showToast} from '../../../store/overlays';

type SupplierValues = Pick<Supplier, 'name' | 'phone' | 'email' | 'address'> & {paymentTermsDays: number | null};

function toValues(supplier: SupplierValues): SupplierValues {
  return pick(supplier, ['name', 'phone', 'email', 'address', 'paymentTermsDays']);
}

function SupplierForm({supplier}: {supplier?: Supplier}): ReactElement {
  const navigation = useNavigation();
  const submitOperation = useSubmitOperation();
  const newId = useNewId();
  const editor = useEditor({
    actionName: supplierText.saveAction,
    schema: OPERATIONS.saveSupplier.schema,
    initialValues: toValues(supplier ?? SUPPLIER_DEFAULTS),
    initialVersion: supplier?.version,
    toRequest: (values, {version}) => ({...values, id: supplier?.id ?? newId, version}),
    submit: request => submitOperation('saveSupplier', request),
    onSaved: () => {
      navigation.goBack();
      showToast(supplierText.saved);
    },
    toValues,
  });
  const {bindField} = editor;
  return (
    <EditorSheet title={supplier ? supplierText.editTitle : supplierText.newTitle} editor={editor}>
      <TextField autoFocus={!supplier} autoCapitalize="words" label={supplierText.name} {...bindField('name')} />
      <FieldRow>
        <TextField isOptional inputMode="tel" label={supplierText.phone} {...bindField('phone')} />
        <TextField
          isOptional
          inputMode="email"
          autoCapitalize="none"
          label={supplierText.email}
          {...bindField('email')}
        />
      </FieldRow>
      <FieldRow>
        <TextField isOptional multiline label={supplierText.address} {...bindField('address')} />
        <NumberField
          kind="integer"
          label={supplierText.paymentTermsDays}
          hint={supplierText.paymentTermsHint}
          {...bindField('paymentTermsDays')}
        />
      </FieldRow>
    </EditorSheet>
  );
}

export function SupplierEditorSheet({route}: SheetScreenProps<'SupplierEditor'>): ReactNode {
  const {supplierId} = route.params;
  const query = useRecord('suppliers', supplierId);
  return supplierId ? (
    <QuerySheet title={supplierText.editTitle} query={query}>
      {supplier => <SupplierForm supplier={supplier} />}
    </QuerySheet>
  ) : (
    <SupplierForm />
  );
}
