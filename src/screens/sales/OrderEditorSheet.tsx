import {MAX_NAME_LENGTH, MAX_NOTE_LENGTH} from '@cratewell/domain';
import {useState, type ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useStore} from 'zustand';

import {Button} from '../../components/Button';
import {toChoices} from '../../components/Chip';
import {Dialog} from '../../components/Dialog';
import {ConflictNotice} from '../../components/EditorSheet';
import {DateField} from '../../components/fields/DateField';
import {FieldOrder} from '../../components/fields/FieldOrder';
import {SelectField} from '../../components/fields/SelectField';
import {TextField} from '../../components/fields/TextField';
import {ActionBar, QuerySheet, Sheet} from '../../components/Sheet';
import {SidePane} from '../../components/SidePane';
import {Column} from '../../components/Stack';
import {common} from '../../constants/strings/common';
import {orderEditor, salesDetail, salesKindNames} from '../../constants/strings/sales';
import type {Editor} from '../../hooks/useEditor';
import {useIsWide} from '../../hooks/useWindowSize';
import {useAssignedWarehouses} from '../../hooks/useLookups';
import {useRecord} from '../../hooks/useQueries';
import {useFormat} from '../../hooks/useSessionState';
import type {SheetScreenProps} from '../../navigation/routes';
import type {Cart} from '../../store/Cart';
import {AddProductStrip} from '../../widgets/AddProductStrip';
import {CartLines, CartTotals} from '../../widgets/CartLines';
import {CustomerStrip} from '../../widgets/CustomerStrip';
import {useLastPaidNote} from '../../widgets/useLastPaidNote';
import {useOrderEditor, type OrderSource, type OrderValues} from './useOrderEditor';

const SIDE_PANE_WIDTH = 400;
/** The narrowest list whose lines have columns, at normal text size. */
const MIN_COLUMNS_WIDTH = 600;

interface OrderPartProps {
  cart: Cart;
  editor: Editor<OrderValues>;
}

function OrderFields({editor}: Pick<OrderPartProps, 'editor'>): ReactElement {
  const warehouses = useAssignedWarehouses() ?? [];
  return (
    <FieldOrder>
      {warehouses.length > 1 && (
        <SelectField
          label={orderEditor.shipFrom}
          choices={toChoices(warehouses)}
          {...editor.bindField('warehouseId')}
        />
      )}
      <DateField
        isOptional
        label={orderEditor.dueDate}
        placeholder={orderEditor.dueByTerms}
        {...editor.bindField('dueDate')}
      />
      <TextField
        isOptional
        label={salesDetail.customerReference}
        maxLength={MAX_NAME_LENGTH}
        {...editor.bindField('customerReference')}
      />
      <TextField
        isOptional
        multiline
        label={salesDetail.note}
        maxLength={MAX_NOTE_LENGTH}
        {...editor.bindField('note')}
      />
    </FieldOrder>
  );
}

function OrderLines({cart, warehouseId}: {cart: Cart; warehouseId: string}): ReactElement {
  const getNote = useLastPaidNote(cart);
  const {width, fontScale} = useWindowDimensions();
  const listWidth = useIsWide() ? width - SIDE_PANE_WIDTH : width;
  return (
    <Column gap="none" isFlexible>
      <AddProductStrip warehouseId={warehouseId} onAdd={(choice, qty) => cart.addProduct(choice, qty)} />
      <CartLines
        cart={cart}
        warehouseId={warehouseId}
        hasColumns={listWidth >= MIN_COLUMNS_WIDTH * fontScale}
        getNote={getNote}
        empty={{icon: 'clipboard-text-outline', title: orderEditor.emptyTitle, message: orderEditor.emptyMessage}}
      />
    </Column>
  );
}

function OrderPane({cart, editor}: OrderPartProps): ReactElement {
  return (
    <SidePane
      width={SIDE_PANE_WIDTH}
      header={<CustomerStrip isRequired cart={cart} />}
      footer={
        <>
          <CartTotals cart={cart} />
          <Button isLarge label={orderEditor.save} isBusy={editor.isSaving} onPress={editor.save} />
        </>
      }>
      <OrderFields editor={editor} />
    </SidePane>
  );
}

/** In a narrow window the fields open in a dialog, which leaves the screen to the lines. */
function NarrowFooter({cart, editor}: OrderPartProps): ReactElement {
  const format = useFormat();
  const total = useStore(cart.store, state => state.totals.total);
  const [areFieldsOpen, setAreFieldsOpen] = useState(false);
  const closeFields = (): void => setAreFieldsOpen(false);
  return (
    <ActionBar>
      <Button
        variant="outline"
        icon="calendar-edit"
        label={orderEditor.details}
        onPress={() => setAreFieldsOpen(true)}
      />
      <Button
        isFlexible
        label={total > 0 ? orderEditor.saveAmount(format.formatMoney(total)) : orderEditor.save}
        isBusy={editor.isSaving}
        onPress={editor.save}
      />
      {areFieldsOpen && (
        <Dialog
          title={orderEditor.detailsTitle}
          onClose={closeFields}
          actions={<Button isFlexible label={common.done} onPress={closeFields} />}>
          <OrderFields editor={editor} />
          <CartTotals cart={cart} />
        </Dialog>
      )}
    </ActionBar>
  );
}

function OrderEditor(source: OrderSource): ReactElement {
  const isWide = useIsWide();
  const {cart, editor} = useOrderEditor(source);
  return (
    <Sheet
      title={source.draft?.number ? orderEditor.editTitle(source.draft.number) : orderEditor.newTitle}
      footer={!isWide && <NarrowFooter cart={cart} editor={editor} />}>
      <ConflictNotice conflict={editor.conflict} />
      {!isWide && <CustomerStrip isRequired cart={cart} />}
      <View style={styles.panes}>
        <OrderLines cart={cart} warehouseId={editor.values.warehouseId} />
        {isWide && <OrderPane cart={cart} editor={editor} />}
      </View>
    </Sheet>
  );
}

export function OrderEditorSheet({route}: SheetScreenProps<'SalesOrderEditor'>): ReactElement {
  const {salesDocId, copiedDocId, customerId} = route.params;
  const query = useRecord('salesDocs', salesDocId ?? copiedDocId);
  if (!salesDocId && !copiedDocId) {
    return <OrderEditor customerId={customerId} />;
  }
  return (
    <QuerySheet title={salesKindNames.order} query={query}>
      {document => (salesDocId ? <OrderEditor draft={document} /> : <OrderEditor copiedDocument={document} />)}
    </QuerySheet>
  );
}

const styles = StyleSheet.create({
  panes: {flex: 1, flexDirection: 'row'},
});
