import {getSyncQuery, type SalesDoc} from '@cratewell/domain';
import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';

import {CountBadge} from '../../components/Badge';
import {Button} from '../../components/Button';
import {DataList} from '../../components/DataList';
import {Dialog} from '../../components/Dialog';
import {IconButton} from '../../components/IconButton';
import {common} from '../../constants/strings/common';
import {pos} from '../../constants/strings/pos';
import {colors} from '../../constants/theme';
import {queryRecords} from '../../database/records';
import {usePosCart} from '../../hooks/contexts';
import {useAction} from '../../hooks/useAction';
import {useSubmitOperation} from '../../hooks/useSubmitOperation';
import {useIsTablet} from '../../hooks/useWindowSize';
import {toListState} from '../../hooks/useLists';
import {useMemberName} from '../../hooks/useLookups';
import {useLocalQuery} from '../../hooks/useQueries';
import {useFormat, useWarehouseId} from '../../hooks/useSessionState';
import {requestConfirmation} from '../../store/overlays';
import {useConfirmedHold} from '../../widgets/useCartHold';

function HeldCartsDialog({heldSales, onClose}: {heldSales: SalesDoc[]; onClose(): void}): ReactElement {
  const cart = usePosCart();
  const format = useFormat();
  const holdCurrentCart = useConfirmedHold();
  const getMemberName = useMemberName();
  const submitOperation = useSubmitOperation();

  const resumeCart = useAction(pos.resumeAction, async (heldSale: SalesDoc) => {
    if (await holdCurrentCart()) {
      await cart.loadDocument(heldSale, {keepsPrices: true});
      onClose();
    }
  });

  const discardCart = useAction(pos.discardHeldAction, async ({id}: SalesDoc) => {
    if (
      await requestConfirmation({
        title: pos.discardHeldTitle,
        message: pos.discardHeldMessage,
        confirmLabel: common.discard,
        isDestructive: true,
      })
    ) {
      await submitOperation('discardHeldSale', {id});
    }
  });

  return (
    <Dialog hasList title={pos.heldTitle} onClose={onClose}>
      <View style={styles.rule} />
      <DataList
        list={toListState(heldSales)}
        getKey={heldSale => heldSale.id}
        getSummary={heldSale => {
          const name = heldSale.customerName ?? common.walkInCustomer;
          return {
            title: name,
            details: [
              format.formatDateTime(heldSale.occurredAt),
              getMemberName(heldSale.createdBy),
              heldSale.lines.map(line => line.name).join(', '),
            ],
            amount: format.formatMoney(heldSale.total),
            action: (
              <IconButton
                icon="trash-can-outline"
                label={pos.discardHeld(name)}
                onPress={() => discardCart.run(heldSale)}
              />
            ),
          };
        }}
        onPress={resumeCart.run}
        empty={{icon: 'pause-circle-outline', title: pos.noHeldTitle, message: pos.noHeldMessage}}
      />
    </Dialog>
  );
}

/** The button that counts the warehouse's held carts and opens their list. */
export function HeldCarts(): ReactElement {
  const warehouseId = useWarehouseId();
  const isTablet = useIsTablet();
  const resumedId = useStore(usePosCart().store, state => state.heldSaleId);
  const [isOpen, setIsOpen] = useState(false);
  const {data = []} = useLocalQuery(['heldSales', warehouseId], ['salesDocs'], sql =>
    queryRecords(sql, {...getSyncQuery('salesDocs'), orderBy: ['occurredAt'], where: {status: 'held', warehouseId}}),
  );
  // A queued sale or discard changes the status only after the query has filtered.
  const heldSales = data.filter(heldSale => heldSale.status === 'held' && heldSale.id !== resumedId);
  const button = {
    icon: 'pause-circle-outline',
    variant: 'outline',
    label: pos.held(heldSales.length),
    onPress: () => setIsOpen(true),
  } as const;
  return (
    <View>
      {isTablet ? <Button {...button} /> : <IconButton {...button} />}
      {!isTablet && heldSales.length > 0 && (
        <View style={styles.count}>
          <CountBadge isAccent label={String(heldSales.length)} />
        </View>
      )}
      {isOpen && <HeldCartsDialog heldSales={heldSales} onClose={() => setIsOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  rule: {borderTopWidth: 1, borderColor: colors.divider},
  count: {position: 'absolute', top: -6, right: -6, pointerEvents: 'none'},
});
