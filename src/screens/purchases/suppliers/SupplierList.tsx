import {calculateAccountAgeing, type Supplier} from '@cratewell/domain';
import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';

import {AddButton} from '../../../components/AddButton';
import {Badge, type BadgeProps} from '../../../components/Badge';
import {Chip} from '../../../components/Chip';
import {DataList} from '../../../components/DataList';
import {ExportMenu} from '../../../components/ExportMenu';
import {FilterStrip} from '../../../components/FilterStrip';
import {Screen} from '../../../components/Screen';
import {SearchField} from '../../../components/SearchField';
import {common, formatCount} from '../../../constants/strings/common';
import {purchases, supplierText} from '../../../constants/strings/purchasing';
import {useAccess, useFormat} from '../../../hooks/useSessionState';
import {AccountTotalsBar} from '../../../widgets/AccountTotalsBar';
import {getOverdueBadge} from '../../../widgets/badges';
import {SUPPLIER_TABLE} from './supplierExport';
import {useSupplierSearch} from './useSupplierSearch';

export function SupplierList(): ReactElement {
  const navigation = useNavigation();
  const format = useFormat();
  const can = useAccess();
  const [text, setText] = useState('');
  const list = useSupplierSearch(text);
  const addAction = {label: supplierText.add, onPress: () => navigation.navigate('SupplierEditor', {})};
  const importAction = {
    label: supplierText.import,
    icon: 'file-import-outline',
    onPress: () => navigation.navigate('Import', {type: 'suppliers'}),
  } as const;
  const importActions = can('editProducts') ? [importAction] : [];
  const formatBalance = ({balance}: Supplier): string => (balance ? format.formatMoney(balance) : common.emptyValue);
  const getBadge = (supplier: Supplier): BadgeProps | null =>
    getOverdueBadge(calculateAccountAgeing(supplier, format.getToday()).overdue, format);

  return (
    <Screen
      footer={
        text === '' && (
          <AccountTotalsBar
            collection="suppliers"
            label={supplierText.youOwe}
            describeCount={count => formatCount(count, 'supplier')}
          />
        )
      }>
      <FilterStrip
        search={<SearchField placeholder={supplierText.searchPlaceholder} value={text} onChange={setText} />}
        filters={
          <Chip icon="clock-outline" label={purchases.payables} onPress={() => navigation.navigate('Payables')} />
        }
        actions={
          <>
            <ExportMenu list={list} table={SUPPLIER_TABLE} items={importActions} />
            <AddButton {...addAction} />
          </>
        }
      />
      <DataList
        list={list}
        isFiltered={text !== ''}
        getKey={supplier => supplier.id}
        getSummary={supplier => ({
          title: supplier.name,
          details: [supplier.phone ?? supplier.email],
          amount: formatBalance(supplier),
          badge: getBadge(supplier),
        })}
        columns={[
          {header: supplierText.name, weight: 'medium', render: supplier => supplier.name},
          {header: supplierText.phone, width: 130, render: supplier => supplier.phone ?? common.emptyValue},
          {header: supplierText.email, render: supplier => supplier.email ?? common.emptyValue},
          {
            header: '',
            width: 150,
            render: supplier => {
              const badge = getBadge(supplier);
              return badge && <Badge {...badge} />;
            },
          },
          {header: supplierText.youOwe, width: 110, isNumeric: true, weight: 'bold', render: formatBalance},
        ]}
        onPress={supplier => navigation.navigate('SupplierDetail', {supplierId: supplier.id})}
        empty={{
          icon: 'storefront-outline',
          title: supplierText.emptyTitle,
          message: supplierText.emptyMessage,
          actions: [{...addAction, icon: 'plus'}, ...importActions],
        }}
      />
    </Screen>
  );
}
