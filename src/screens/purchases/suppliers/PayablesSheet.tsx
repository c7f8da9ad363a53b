import type {ReactElement} from 'react';

import {purchases, supplierText} from '../../../constants/strings/purchasing';
import type {SheetScreenProps} from '../../../navigation/routes';
import {AgeingSheet} from '../../../widgets/AgeingSheet';

export function PayablesSheet({navigation}: SheetScreenProps<'Payables'>): ReactElement {
  return (
    <AgeingSheet
      collection="suppliers"
      title={purchases.payables}
      nameHeader={purchases.supplier}
      empty={{
        icon: 'check',
        tone: 'success',
        title: supplierText.nothingOwedTitle,
        message: supplierText.nothingOwedMessage,
      }}
      onPress={supplierId => navigation.navigate('SupplierDetail', {supplierId})}
    />
  );
}
