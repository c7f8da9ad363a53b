import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Menu} from '../components/ActionMenu';
import {AppText} from '../components/AppText';
import {Avatar} from '../components/Avatar';
import {toChoices} from '../components/Chip';
import {HeaderPill} from '../components/Header';
import {MetaText} from '../components/MetaText';
import {PickerDialog} from '../components/PickerDialog';
import {Column} from '../components/Stack';
import {Touchable} from '../components/Touchable';
import {roleNames} from '../constants/strings/common';
import {account, sync} from '../constants/strings/shell';
import {colors, sizes, spacing} from '../constants/theme';
import {useSession, useSessionManager} from '../hooks/contexts';
import {useAction} from '../hooks/useAction';
import {useAssignedWarehouses, useQueueCounts, useWarehouseName} from '../hooks/useLookups';
import {useBusiness, useIsOffline, useMember, useWarehouseId} from '../hooks/useSessionState';
import {requestConfirmation} from '../store/overlays';

/** The warehouse switch and the account menu, which every role has. */
export function AccountControls(): ReactElement {
  const navigation = useNavigation();
  const session = useSession();
  const manager = useSessionManager();
  const member = useMember();
  const businessName = useBusiness(business => business.name);
  const warehouseId = useWarehouseId();
  const warehouses = useAssignedWarehouses() ?? [];
  const warehouseName = useWarehouseName()(warehouseId);
  const isOffline = useIsOffline();
  const {pendingCount} = useQueueCounts();
  const [isSwitching, setIsSwitching] = useState(false);
  const selectWarehouse = useAction(account.switchWarehouseAction, (id: string) => session.selectWarehouse(id));
  const signOut = useAction(account.signOutAction, async () => {
    const message = [
      isOffline && account.signOutOfflineMessage,
      pendingCount > 0 && account.signOutMessage(pendingCount),
    ]
      .filter(Boolean)
      .join(' ');
    if (
      message === '' ||
      (await requestConfirmation({title: account.signOutTitle, message, confirmLabel: account.signOut}))
    ) {
      await manager.signOut();
    }
  });

  return (
    <>
      <HeaderPill
        icon="warehouse"
        trailingIcon="chevron-down"
        label={warehouseName}
        onPress={() => setIsSwitching(true)}
      />
      <Menu
        header={
          <Column gap="none" style={styles.identity}>
            <AppText size="label" weight="medium">
              {member.name}
            </AppText>
            <MetaText parts={[member.email]} />
            <MetaText numberOfLines={2} parts={[roleNames[member.role], businessName]} />
          </Column>
        }
        items={[
          warehouses.length > 1 && {
            label: account.switchWarehouse,
            icon: 'warehouse',
            onPress: () => setIsSwitching(true),
          },
          {label: sync.queueTitle, icon: 'cloud-sync-outline', onPress: () => navigation.navigate('SyncQueue')},
          {label: account.signOut, icon: 'logout', onPress: signOut.run},
        ]}
        renderAnchor={open => (
          <Touchable aria-label={account.menu} onPress={open} style={styles.avatarTarget}>
            <Avatar isAccent name={member.name} />
          </Touchable>
        )}
      />
      {isSwitching && (
        <PickerDialog
          title={account.switchWarehouse}
          choices={toChoices(warehouses)}
          value={warehouseId}
          onChange={selectWarehouse.run}
          onClose={() => setIsSwitching(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  identity: {padding: spacing.gutter, borderBottomWidth: 1, borderColor: colors.divider},
  avatarTarget: {width: sizes.touchTarget, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center'},
});
