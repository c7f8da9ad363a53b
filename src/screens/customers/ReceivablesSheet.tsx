import type {ReactElement} from 'react';

import {customerDetail, receivables} from '../../constants/strings/customers';
import type {SheetScreenProps} from '../../navigation/routes';
import {AgeingSheet} from '../../widgets/AgeingSheet';

export function ReceivablesSheet({navigation}: SheetScreenProps<'Receivables'>): ReactElement {
  return (
    <AgeingSheet
      collection="customers"
      title={receivables.title}
      nameHeader={customerDetail.title}
      empty={{icon: 'account-cash-outline', title: receivables.emptyTitle, message: receivables.emptyMessage}}
      onPress={customerId => navigation.navigate('CustomerDetail', {customerId})}
    />
  );
}
