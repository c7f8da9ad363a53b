import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';

import {Button} from '../../../components/Button';
import {ButtonField} from '../../../components/fields/ButtonField';
import {SearchDialog} from '../../../components/PickerDialog';
import {orderEditor, purchases, supplierText} from '../../../constants/strings/purchasing';
import {useRecord} from '../../../hooks/useQueries';
import {useSupplierSearch} from './useSupplierSearch';

interface SupplierFieldProps {
  value: string | null;
  error?: string;
  onChange(supplierId: string): void;
}

function SupplierPickerDialog({
  onChange,
  onClose,
}: Pick<SupplierFieldProps, 'onChange'> & {onClose(): void}): ReactElement {
  const navigation = useNavigation();
  const [text, setText] = useState('');

  function addSupplier(): void {
    onClose();
    navigation.navigate('SupplierEditor', {});
  }

  return (
    <SearchDialog
      title={orderEditor.chooseSupplier}
      onClose={onClose}
      placeholder={supplierText.searchPlaceholder}
      text={text}
      onChangeText={setText}
      list={useSupplierSearch(text)}
      getKey={supplier => supplier.id}
      getSummary={({name, phone, email}) => ({title: name, details: [phone, email]})}
      onPress={supplier => {
        onClose();
        onChange(supplier.id);
      }}
      empty={{icon: 'storefront-outline', title: supplierText.emptyTitle}}
      actions={<Button isFlexible variant="outline" icon="plus" label={supplierText.add} onPress={addSupplier} />}
    />
  );
}

export function SupplierField({value, error, onChange}: SupplierFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const {data: supplier} = useRecord('suppliers', value);
  return (
    <>
      <ButtonField
        label={purchases.supplier}
        text={supplier?.name ?? null}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <SupplierPickerDialog onChange={onChange} onClose={() => setIsOpen(false)} />}
    </>
  );
}
