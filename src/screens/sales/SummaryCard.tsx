import type {SalesDoc} from '@cratewell/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {AppText} from '../../components/AppText';
import {Badge, type BadgeProps} from '../../components/Badge';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {Row} from '../../components/Stack';
import {Touchable} from '../../components/Touchable';
import {ValueRows} from '../../components/ValueRow';
import {common} from '../../constants/strings/common';
import {salesDetail} from '../../constants/strings/sales';
import {sizes, spacing} from '../../constants/theme';
import type {LabelledValue} from '../../format/LabelledValue';

interface SummaryCardProps {
  document: Pick<SalesDoc, 'customerId' | 'customerName'>;
  badge: BadgeProps;
  totals: readonly LabelledValue[];
}

/** A document's customer, which opens their account, with its status and totals. */
export function SummaryCard({document: {customerId, customerName}, badge, totals}: SummaryCardProps): ReactElement {
  const navigation = useNavigation();
  const name = customerName ?? common.walkInCustomer;
  const title = (
    <AppText size="title" weight="bold" color={customerId ? 'primary' : 'text'} numberOfLines={3} style={styles.name}>
      {name}
    </AppText>
  );
  return (
    <Card>
      <Row style={styles.header}>
        {customerId ? (
          <Touchable
            aria-label={salesDetail.viewCustomer(name)}
            onPress={() => navigation.navigate('CustomerDetail', {customerId})}
            style={styles.link}>
            {title}
            <Icon name="chevron-right" color="primary" />
          </Touchable>
        ) : (
          title
        )}
        <Badge {...badge} />
      </Row>
      <ValueRows values={totals} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {minHeight: sizes.touchTarget, marginTop: -spacing.sm, justifyContent: 'space-between'},
  link: {flexShrink: 1, minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center'},
  name: {flexShrink: 1},
});
