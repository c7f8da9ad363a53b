import {settleTenders, type SalesDoc} from '@cratewell/domain';
import {useEffect, useRef, type ReactElement} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';

import {ActionMenu} from '../../components/ActionMenu';
import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {IconDisc} from '../../components/EmptyState';
import {MetaText} from '../../components/MetaText';
import {ActionBar, QuerySheet, ScrollContent, Sheet} from '../../components/Sheet';
import {Column, Row} from '../../components/Stack';
import {ValueRows} from '../../components/ValueRow';
import {common, exporting} from '../../constants/strings/common';
import {receipt} from '../../constants/strings/pos';
import {colors} from '../../constants/theme';
import {findRecord} from '../../database/records';
import {renderInvoice} from '../../documents/invoiceDocument';
import {renderReceipt} from '../../documents/receiptDocument';
import {describeLine, listReceiptTotals} from '../../format/lines';
import {usePosCart, useSession} from '../../hooks/contexts';
import {useAction} from '../../hooks/useAction';
import {useDocumentActions} from '../../hooks/useDocumentActions';
import {useWarehouseName} from '../../hooks/useLookups';
import {useLocalQuery} from '../../hooks/useQueries';
import {useScanHandler} from '../../hooks/useScanHandler';
import {useFormat} from '../../hooks/useSessionState';
import type {SheetScreenProps} from '../../navigation/routes';
import {useOverlays} from '../../store/overlays';

const RECEIPT_WIDTH = 560;

function ReceiptCard({invoice}: {invoice: SalesDoc}): ReactElement {
  const format = useFormat();
  const getWarehouseName = useWarehouseName();
  return (
    <Card>
      <Row>
        <AppText weight="medium" style={styles.flexible}>
          {invoice.customerName ?? common.walkInCustomer}
        </AppText>
        <Badge tone={invoice.number ? 'info' : 'warning'} label={invoice.number ?? common.pendingNumber} />
      </Row>
      <MetaText
        numberOfLines={2}
        parts={[
          format.formatDateTime(invoice.occurredAt),
          getWarehouseName(invoice.warehouseId),
          receipt.reference(invoice.shortReference),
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

/** An invisible input, because keys reach only a text input. Enter, or the next scan, starts a new sale. */
function NextSaleListener({onNextSale}: {onNextSale(): void}): ReactElement {
  const cart = usePosCart();
  const inputRef = useRef<TextInput>(null);
  const isCovered = useOverlays(state => state.dialogIds.length > 0);
  const addScannedProduct = useAction(
    receipt.nextSaleAction,
    useScanHandler((choice, qty) => cart.addProduct(choice, qty)),
  );

  useEffect(() => {
    if (!isCovered) {
      inputRef.current?.focus();
    }
  }, [isCovered]);

  return (
    <TextInput
      ref={inputRef}
      aria-label={receipt.nextScan}
      showSoftInputOnFocus={false}
      autoCapitalize="none"
      autoCorrect={false}
      onSubmitEditing={({nativeEvent}) => {
        addScannedProduct.run(nativeEvent.text.trim());
        onNextSale();
      }}
      style={styles.hiddenInput}
    />
  );
}

export function ReceiptSheet({navigation, route: {params}}: SheetScreenProps<'Receipt'>): ReactElement {
  const session = useSession();
  const format = useFormat();
  const {sharePdf, print} = useDocumentActions();
  const query = useLocalQuery(['receipt', params.salesDocId], ['salesDocs'], sql =>
    findRecord(sql, 'salesDocs', params.salesDocId),
  );

  return (
    <QuerySheet title={receipt.title} query={query}>
      {invoice => {
        const {change} = settleTenders(invoice.total, invoice.tenders);
        const asReceipt = (): ReturnType<typeof renderReceipt> => renderReceipt(invoice, session.business, format);
        const asInvoice = (): ReturnType<typeof renderInvoice> => renderInvoice(invoice, session.business, format);
        return (
          <Sheet
            title={receipt.title}
            actions={
              <ActionMenu
                variant="header"
                icon="printer-outline"
                label={exporting.print}
                items={[
                  {label: receipt.printReceipt, icon: 'receipt-text-outline', onPress: () => print.run(asReceipt)},
                  {label: receipt.printInvoice, icon: 'file-document-outline', onPress: () => print.run(asInvoice)},
                  {label: receipt.shareReceipt, icon: 'share-variant-outline', onPress: () => sharePdf.run(asReceipt)},
                ]}
              />
            }
            footer={
              <ActionBar maxWidth={RECEIPT_WIDTH}>
                <Button
                  isLarge
                  isFlexible
                  variant="outline"
                  icon="share-variant-outline"
                  label={exporting.sharePdf}
                  isBusy={sharePdf.isRunning}
                  onPress={() => sharePdf.run(asInvoice)}
                />
                <Button isLarge isFlexible variant="commit" label={receipt.newSale} onPress={navigation.goBack} />
              </ActionBar>
            }>
            <NextSaleListener onNextSale={navigation.goBack} />
            <ScrollContent maxWidth={RECEIPT_WIDTH}>
              <Column gap="sm" style={styles.outcome}>
                <IconDisc icon="check" tone="success" />
                <AppText size="title" weight="medium">
                  {receipt.complete}
                </AppText>
                <AppText size="display" weight="bold" align="center">
                  {change > 0 ? receipt.change(format.formatMoney(change)) : format.formatMoney(invoice.total)}
                </AppText>
              </Column>
              <ReceiptCard invoice={invoice} />
            </ScrollContent>
          </Sheet>
        );
      }}
    </QuerySheet>
  );
}

const styles = StyleSheet.create({
  outcome: {alignItems: 'center'},
  flexible: {flex: 1},
  line: {alignItems: 'flex-start'},
  rule: {borderTopWidth: 1, borderColor: colors.primaryRule},
  hiddenInput: {position: 'absolute', width: 1, height: 1, padding: 0, opacity: 0.02},
});
