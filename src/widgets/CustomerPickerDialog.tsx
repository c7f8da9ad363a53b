import {OPERATIONS} from '@cratewell/domain';
import {useState, type ReactElement} from 'react';

import {Button} from '../components/Button';
import {EditorDialog} from '../components/EditorDialog';
import {TextField} from '../components/fields/TextField';
import {SearchDialog} from '../components/PickerDialog';
import {customerStrip} from '../constants/strings/pos';
import {searchRecords} from '../database/search';
import {useNewId, useSubmitOperation} from '../hooks/useSubmitOperation';
import {useEditor} from '../hooks/useEditor';
import {useLocalList} from '../hooks/useLists';
import {useModalVisibility} from '../hooks/useModalVisibility';
import {useFormat} from '../hooks/useSessionState';

interface CustomerPickerDialogProps {
  /** Labels the button that chooses no customer. Without it, a customer is required. */
  noCustomerLabel?: string;
  allowsNewCustomer?: boolean;
  onSelect(customerId: string | null): void;
  onClose(): void;
}

function QuickAddDialog({
  initialName,
  onAdded,
  onClose,
}: {
  initialName: string;
  onAdded(customerId: string): void;
  onClose(): void;
}): ReactElement {
  const id = useNewId();
  const submitOperation = useSubmitOperation();
  const {modalProps, hide} = useModalVisibility(true);
  const editor = useEditor({
    actionName: customerStrip.addAction,
    schema: OPERATIONS.saveCustomer.schema,
    initialValues: {name: initialName, phone: ''},
    toRequest: values => ({id, version: 0, ...values}),
    submit: payload => submitOperation('saveCustomer', payload),
    onSaved: () => hide(() => onAdded(id)),
  });
  return (
    <EditorDialog
      modalProps={modalProps}
      title={customerStrip.add}
      editor={editor}
      saveButton={{label: customerStrip.addButton}}
      onClose={onClose}>
      <TextField autoFocus label={customerStrip.name} autoCapitalize="words" {...editor.bindField('name')} />
      <TextField
        isOptional
        label={customerStrip.phone}
        inputMode="tel"
        onSubmit={editor.save}
        {...editor.bindField('phone')}
      />
    </EditorDialog>
  );
}

export function CustomerPickerDialog({
  noCustomerLabel,
  allowsNewCustomer = true,
  onSelect,
  onClose,
}: CustomerPickerDialogProps): ReactElement {
  const format = useFormat();
  const [text, setText] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const list = useLocalList(['customerSearch', text], ['customers'], (sql, page) =>
    searchRecords(sql, 'customers', {text}, page),
  );

  function selectCustomer(customerId: string | null): void {
    onClose();
    onSelect(customerId);
  }

  return (
    <SearchDialog
      title={customerStrip.choose}
      onClose={onClose}
      placeholder={customerStrip.searchPlaceholder}
      text={text}
      onChangeText={setText}
      list={list}
      getKey={customer => customer.id}
      getSummary={({name, phone, email, balance}) => ({
        title: name,
        details: [phone ?? email],
        amount: balance === 0 ? undefined : format.formatMoney(balance),
      })}
      onPress={customer => selectCustomer(customer.id)}
      empty={{icon: 'account-group-outline', title: customerStrip.emptyTitle}}
      actions={
        <>
          {noCustomerLabel !== undefined && (
            <Button isFlexible variant="outline" label={noCustomerLabel} onPress={() => selectCustomer(null)} />
          )}
          {allowsNewCustomer && (
            <Button isFlexible icon="plus" label={customerStrip.add} onPress={() => setIsAdding(true)} />
          )}
          {isAdding && (
            <QuickAddDialog initialName={text} onAdded={selectCustomer} onClose={() => setIsAdding(false)} />
          )}
        </>
      }
    />
  );
}
