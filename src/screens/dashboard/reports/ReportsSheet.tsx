import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Card} from '../../../components/Card';
import {Icon, type IconName} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {ScrollContent, Sheet} from '../../../components/Sheet';
import {Column} from '../../../components/Stack';
import {reports} from '../../../constants/strings/reports';
import {colors} from '../../../constants/theme';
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
  return (
    <Sheet title={reports.title}>
      <ScrollContent>
        {SECTIONS.map(({title, items}) => (
          <Card key={title} isFlush title={title}>
            <Column gap="none" style={styles.rows}>
              {items.map(({type, icon}) => (
                <ListRow
                  key={type}
                  icon={icon}
                  title={reports.items[type].title}
                  details={[reports.items[type].detail]}
                  accessory={<Icon name="chevron-right" color="textSecondary" />}
                  onPress={() =>
                    type === 'stockValuation'
                      ? navigation.navigate('StockValuation')
                      : navigation.navigate('Report', {type})
                  }
                />
              ))}
            </Column>
          </Card>
        ))}
      </ScrollContent>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rows: {marginBottom: -1, borderTopWidth: 1, borderColor: colors.divider},
});
