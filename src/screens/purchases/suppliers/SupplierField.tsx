import {useState, type ReactElement} from 'react';

import {Button} from '../../../components/Button';
import {EditorDialog} from '../../../components/EditorDialog';
import {ButtonField} from '../../../components/fields/ButtonField';
import {TextField} from '../../../components/fields/TextField';
import {SearchDialog} from '../../../components/PickerDialog';
import {orderEditor, purchases, supplierText} from '../../../constants/strings/purchasing';
import {useModalVisibility} from '../../../hooks/useModalVisibility';
import {useRecord} from '../../../hooks/useQueries';
import {useSupplierEditor} from './useSupplierEditor';
import {useSupplierSearch} from './useSupplierSearch';

interface SupplierFieldProps {
  value: string | null;
  error?: string;
  onChange(supplierId: string): void;
}

interface NewSupplierDialogProps {
  initialName: string;
  onAdded(supplierId: string): void;
  onClose(): void;
}

function NewSupplierDialog({initialName, onAdded, onClose}: NewSupplierDialogProps): ReactElement {
  const {modalProps, hide} = useModalVisibility(true);
  const editor = useSupplierEditor({name: initialName}, supplierId => hide(() => onAdded(supplierId)));
  return (
    <EditorDialog modalProps={modalProps} title={supplierText.newTitle} editor={editor} onClose={onClose}>
      <TextField autoFocus autoCapitalize="words" label={supplierText.name} {...editor.bindField('name')} />
      <TextField
        isOptional
        inputMode="tel"
        label={supplierText.phone}
        onSubmit={editor.save}
        {...editor.bindField('phone')}
      />
    </EditorDialog>
  );
}

function SupplierPickerDialog({
  onChange,
  onClose,
}: Pick<SupplierFieldProps, 'onChange'> & {onClose(): void}): ReactElement {
  const [text, setText] = useState('');
  const [isAdding, setIsAdding] = useState(false);

  function selectSupplier(supplierId: string): void {
    onClose();
    onChange(supplierId);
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
      getSummary={({name, phone, email}) => ({title: name, details: [phone ?? email]})}
      onPress={supplier => selectSupplier(supplier.id)}
      empty={{icon: 'storefront-outline', title: supplierText.emptyTitle}}
      actions={
        <>
          <Button isFlexible icon="plus" label={supplierText.add} onPress={() => setIsAdding(true)} />
          {isAdding && (
            <NewSupplierDialog initialName={text} onAdded={selectSupplier} onClose={() => setIsAdding(false)} />
          )}
        </>
      }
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
