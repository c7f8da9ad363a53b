import type {Supplier} from '@cratewell/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';

import {EditorSheet} from '../../../components/EditorSheet';
import {FieldRow} from '../../../components/fields/Field';
import {NumberField} from '../../../components/fields/NumberField';
import {TextField} from '../../../components/fields/TextField';
import {QuerySheet} from '../../../components/Sheet';
import {supplierText} from '../../../constants/strings/purchasing';
import {useRecord} from '../../../hooks/useQueries';
import type {SheetScreenProps} from '../../../navigation/routes';
import {showToast} from '../../../store/overlays';
import {useSupplierEditor} from './useSupplierEditor';

function SupplierForm({supplier}: {supplier?: Supplier}): ReactElement {
  const navigation = useNavigation();
  const editor = useSupplierEditor(supplier ?? {}, () => {
    navigation.goBack();
    showToast(supplierText.saved);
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
