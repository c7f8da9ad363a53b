import type {SalesDoc} from '@cratewell/domain';
import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewStyle} from 'react-native';

import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import {Card} from '../../components/Card';
import {MetaText} from '../../components/MetaText';
import {Row} from '../../components/Stack';
import {ValueRows} from '../../components/ValueRow';
import {common} from '../../constants/strings/common';
import {receipt} from '../../constants/strings/pos';
import {colors, spacing} from '../../constants/theme';
import {describeLine, listReceiptTotals} from '../../format/lines';
import {useWarehouseName} from '../../hooks/useLookups';
import {useFormat} from '../../hooks/useSessionState';
import {useIsTablet} from '../../hooks/useWindowSize';

export function ReceiptCard({invoice, style}: {invoice: SalesDoc; style?: ViewStyle}): ReactElement {
  const format = useFormat();
  const getWarehouseName = useWarehouseName();
  return (
    <Card style={[useIsTablet() && styles.tabletCard, style]}>
      <Row>
        <AppText weight="medium" numberOfLines={2} style={styles.flexible}>
          {invoice.customerName ?? common.walkInCustomer}
        </AppText>
        <Badge tone={invoice.number ? 'info' : 'warning'} label={invoice.number ?? common.pendingNumber} />
      </Row>
      <MetaText
        parts={[
          format.formatDateTime(invoice.occurredAt),
          receipt.reference(invoice.shortReference),
          getWarehouseName(invoice.warehouseId),
        ]}
      />
      <View style={styles.rule} />
      {invoice.lines.map((line, index) => (
        <Row key={index} gap="md" style={styles.line}>
          <AppText style={styles.flexible}>{describeLine(line, format)}</AppText>
          <AppText>{format.formatMoney(line.lineTotal)}</AppText>
        </Row>
      ))}
      <View style={styles.rule} />
      <ValueRows values={listReceiptTotals(invoice, format)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  tabletCard: {gap: spacing.md, padding: spacing.lg},
  flexible: {flex: 1},
  line: {alignItems: 'flex-start'},
  rule: {borderTopWidth: 1, borderColor: colors.primaryRule},
});
