import type {Dashboard, Period} from '@cratewell/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {ProgressBar} from '../../components/ProgressBar';
import {Column, Row} from '../../components/Stack';
import {Touchable} from '../../components/Touchable';
import {dashboard} from '../../constants/strings/dashboard';
import {sizes, spacing} from '../../constants/theme';
import {useFormat} from '../../hooks/useSessionState';

export function TopProducts({products, period}: {products: Dashboard['topProducts']; period: Period}): ReactElement {
  const navigation = useNavigation();
  const format = useFormat();
  const highestRevenue = Math.max(1, ...products.map(product => product.revenue));
  const reportButton = products.length > 0 && (
    <Button
      variant="text"
      label={dashboard.allProducts}
      style={styles.titleButton}
      onPress={() => navigation.navigate('Report', {type: 'salesByProduct', period})}
    />
  );
  return (
    <Card title={dashboard.topProducts} accessory={reportButton} style={styles.card}>
      {products.map(({productId, name, revenue}) => (
        <Touchable key={productId} onPress={() => navigation.navigate('ProductDetail', {productId})} style={styles.row}>
          <Row>
            <AppText numberOfLines={1} style={styles.name}>
              {name}
            </AppText>
            <AppText weight="medium">{format.formatMoney(revenue)}</AppText>
          </Row>
          <View aria-hidden>
            <ProgressBar fraction={revenue / highestRevenue} label={name} />
          </View>
        </Touchable>
      ))}
      {products.length === 0 && (
        <Column gap="sm" style={styles.empty}>
          <Icon name="trophy-outline" size={32} color="inputBorder" />
          <AppText color="textSecondary">{dashboard.noSales}</AppText>
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1},
  titleButton: {marginVertical: -spacing.md, marginRight: -spacing.sm},
  row: {flexGrow: 1, minHeight: sizes.touchTarget, maxHeight: 72, justifyContent: 'center', gap: 6},
  name: {flex: 1},
  empty: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.gutter},
});
