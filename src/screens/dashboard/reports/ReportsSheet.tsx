import type {ReactElement} from 'react';

import type {IconName} from '../../../components/Icon';
import {LinkSections} from '../../../components/LinkSections';
import {Sheet} from '../../../components/Sheet';
import {reports} from '../../../constants/strings/reports';
import type {SheetScreenProps} from '../../../navigation/routes';

const SECTIONS: {title: string; items: {type: keyof typeof reports.items; icon: IconName}[]}[] = [
  {
    title: reports.sections.sales,
    items: [
      {type: 'salesByProduct', icon: 'package-variant-closed'},
      {type: 'salesByCustomer', icon: 'account-group-outline'},
    ],
  },
  {
    title: reports.sections.money,
    items: [
      {type: 'taxByRate', icon: 'percent-outline'},
      {type: 'paymentsByMethod', icon: 'credit-card-outline'},
      {type: 'expensesByCategory', icon: 'wallet-outline'},
    ],
  },
  {
    title: reports.sections.stock,
    items: [
      {type: 'stockValuation', icon: 'warehouse'},
      {type: 'stockWrittenOff', icon: 'package-variant-closed-remove'},
    ],
  },
];

export function ReportsSheet({navigation}: SheetScreenProps<'Reports'>): ReactElement {
  const sections = SECTIONS.map(({title, items}) => ({
    title,
    links: items.map(({type, icon}) => ({
      ...reports.items[type],
      icon,
      onPress: () =>
        type === 'stockValuation' ? navigation.navigate('StockValuation') : navigation.navigate('Report', {type}),
    })),
  }));
  return (
    <Sheet title={reports.title}>
      <LinkSections sections={sections} />
    </Sheet>
  );
}
