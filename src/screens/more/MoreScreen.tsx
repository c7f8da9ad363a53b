import type {Permission} from '@cratewell/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';

import type {IconName} from '../../components/Icon';
import {LinkSections} from '../../components/LinkSections';
import {Screen} from '../../components/Screen';
import {more} from '../../constants/strings/shell';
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
  const {pendingCount, refusedCount} = useQueueCounts();
  const counts: Partial<Record<MoreRoute, number>> = {
    Reviews: useReviewCount(),
    SyncQueue: pendingCount + refusedCount,
  };
  const sections = SECTIONS.map(({title, items}) => ({
    title,
    links: items
      .filter(item => can(item.permission))
      .map(({route, icon}) => ({
        ...more.items[route],
        icon,
        count: counts[route],
        onPress: () => navigation.navigate(route),
      })),
  }));
  return (
    <Screen>
      <LinkSections sections={sections} />
    </Screen>
  );
}
