import type {Permission} from '@cratewell/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {CountBadge} from '../../components/Badge';
import {Card} from '../../components/Card';
import {Icon, type IconName} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/Sheet';
import {Column} from '../../components/Stack';
import {more} from '../../constants/strings/shell';
import {colors} from '../../constants/theme';
import {useIsWide} from '../../hooks/useWindowSize';
import {useQueueCounts} from '../../hooks/useLookups';
import {useReviewCount} from '../../hooks/useReviewCount';
import {useAccess} from '../../hooks/useSessionState';

type MoreRoute = keyof typeof more.items;

const SECTIONS: {title: string; items: {route: MoreRoute; icon: IconName; permission: Permission}[]}[] = [
  {
    title: more.sections.daily,
    items: [
      {route: 'Reviews', icon: 'clipboard-check-outline', permission: 'review'},
      {route: 'Shifts', icon: 'cash-register', permission: 'sell'},
      {route: 'SyncQueue', icon: 'cloud-sync-outline', permission: 'viewCatalog'},
      {route: 'Activity', icon: 'history', permission: 'review'},
    ],
  },
  {
    title: more.sections.money,
    items: [
      {route: 'Reports', icon: 'chart-box-outline', permission: 'viewCost'},
      {route: 'Receivables', icon: 'account-cash-outline', permission: 'sell'},
      {route: 'Payables', icon: 'truck-check-outline', permission: 'purchase'},
      {route: 'Expenses', icon: 'wallet-outline', permission: 'manageExpenses'},
    ],
  },
  {
    title: more.sections.setUp,
    items: [
      {route: 'PriceLists', icon: 'tag-multiple-outline', permission: 'editProducts'},
      {route: 'Import', icon: 'file-import-outline', permission: 'editProducts'},
      {route: 'Warehouses', icon: 'warehouse', permission: 'administer'},
      {route: 'Team', icon: 'account-multiple-outline', permission: 'administer'},
      {route: 'OverridePin', icon: 'shield-key-outline', permission: 'override'},
      {route: 'Settings', icon: 'cog-outline', permission: 'administer'},
    ],
  },
];

export function MoreScreen(): ReactElement {
  const navigation = useNavigation();
  const can = useAccess();
  const isWide = useIsWide();
  const {pendingCount, refusedCount} = useQueueCounts();
  const counts: Partial<Record<MoreRoute, number>> = {
    Reviews: useReviewCount(),
    SyncQueue: pendingCount + refusedCount,
  };
  const sections = SECTIONS.map(section => ({
    ...section,
    items: section.items.filter(item => can(item.permission)),
  })).filter(({items}) => items.length > 0);
  return (
    <Screen>
      <ScrollContent maxWidth={1280}>
        <Column style={isWide && styles.columns}>
          {sections.map(({title, items}) => (
            <Card key={title} isFlush title={title} style={isWide && styles.flexible}>
              <Column gap="none" style={styles.rows}>
                {items.map(({route, icon}) => (
                  <ListRow
                    key={route}
                    icon={icon}
                    title={more.items[route].title}
                    details={[more.items[route].detail]}
                    accessory={
                      counts[route] ? (
                        <CountBadge label={String(counts[route])} />
                      ) : (
                        <Icon name="chevron-right" color="textSecondary" />
                      )
                    }
                    onPress={() => navigation.navigate(route)}
                  />
                ))}
              </Column>
            </Card>
          ))}
        </Column>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: {flexDirection: 'row', alignItems: 'flex-start'},
  flexible: {flex: 1},
  rows: {marginBottom: -1, borderTopWidth: 1, borderColor: colors.divider},
});
