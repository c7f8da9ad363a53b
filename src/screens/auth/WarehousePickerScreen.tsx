import type {Warehouse} from '@cratewell/domain';
import {useEffect, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {account} from '../../constants/strings/shell';
import {useSession, useSessionManager} from '../../hooks/contexts';
import {useAction} from '../../hooks/useAction';
import {useSessionQuery} from '../../hooks/useQueries';
import {AuthLayout} from './AuthLayout';

export function WarehousePickerScreen({warehouses}: {warehouses: readonly Warehouse[]}): ReactElement | null {
  const session = useSession();
  const manager = useSessionManager();
  const {run: selectWarehouse} = useAction(account.switchWarehouseAction, (warehouseId: string) =>
    session.selectWarehouse(warehouseId),
  );
  const onlyWarehouseId = warehouses.length === 1 ? warehouses[0]?.id : undefined;
  const {data: lastWarehouseId} = useSessionQuery(
    ['lastWarehouseId'],
    [],
    ({backend, member}) => backend.fetchLastWarehouseId(member),
    {isEnabled: warehouses.length > 1},
  );

  useEffect(() => {
    if (onlyWarehouseId) {
      selectWarehouse(onlyWarehouseId);
    }
  }, [onlyWarehouseId, selectWarehouse]);

  if (onlyWarehouseId) {
    return null;
  }
  const hasChoice = warehouses.length > 0;
  return (
    <AuthLayout
      title={hasChoice ? account.pickWarehouseTitle : account.noWarehouseTitle}
      message={hasChoice ? account.pickWarehouseMessage : account.noWarehouseMessage}
      footer={<Button variant="text" label={account.signOut} onPress={() => void manager.signOut()} />}>
      {hasChoice && (
        <Card isFlush>
          <View style={styles.rows}>
            {warehouses.map(({id, name}) => (
              <ListRow
                key={id}
                icon="warehouse"
                title={name}
                badge={id === lastWarehouseId ? {tone: 'info', label: account.lastUsed} : null}
                accessory={<Icon name="chevron-right" color="textSecondary" />}
                onPress={() => selectWarehouse(id)}
              />
            ))}
          </View>
        </Card>
      )}
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  rows: {marginBottom: -1},
});
