import {settleTenders, type SalesDoc} from '@cratewell/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {ActionMenu} from '../../components/ActionMenu';
import {AppText} from '../../components/AppText';
import {Button, ButtonRow} from '../../components/Button';
import {IconDisc} from '../../components/EmptyState';
import {Icon} from '../../components/Icon';
import {ActionBar, QuerySheet, Sheet} from '../../components/Sheet';
import {Column, Row} from '../../components/Stack';
import {exporting} from '../../constants/strings/common';
import {receipt} from '../../constants/strings/pos';
import {colors, radii, spacing} from '../../constants/theme';
import {findRecord} from '../../database/records';
import {renderInvoice} from '../../documents/invoiceDocument';
import {renderReceipt} from '../../documents/receiptDocument';
import {useSession} from '../../hooks/contexts';
import {useDocumentActions} from '../../hooks/useDocumentActions';
import {useLocalQuery} from '../../hooks/useQueries';
import {useFormat} from '../../hooks/useSessionState';
import {useIsShort, useIsTablet, useIsWide} from '../../hooks/useWindowSize';
import type {SheetScreenProps} from '../../navigation/routes';
import type {PrintableDocument} from '../../services/types';
import {NextSaleListener} from './NextSaleListener';
import {ReceiptCard} from './ReceiptCard';

/** The change due, or the total when there is none. */
function SaleResult({invoice: {total, tenders}}: {invoice: SalesDoc}): ReactElement {
  const format = useFormat();
  const isTablet = useIsTablet();
  const isShort = useIsShort();
  const {change} = settleTenders(total, tenders);
  return (
    <Column gap="sm" style={[styles.result, isTablet && styles.resultPanel, (isTablet || isShort) && styles.growing]}>
      {!isShort && <IconDisc icon="check" tone="success" />}
      <AppText size="title" weight="medium">
        {receipt.complete}
      </AppText>
      <AppText size={isTablet ? 'displayLarge' : 'display'} weight="bold" align="center">
        {change > 0 ? receipt.change(format.formatMoney(change)) : format.formatMoney(total)}
      </AppText>
      {isTablet && (
        <Row>
          <Icon name="barcode-scan" color="textSecondary" />
          <AppText color="textSecondary">{receipt.nextScan}</AppText>
        </Row>
      )}
    </Column>
  );
}

function Receipt({invoice}: {invoice: SalesDoc}): ReactElement {
  const navigation = useNavigation();
  const session = useSession();
  const format = useFormat();
  const isTablet = useIsTablet();
  const isShort = useIsShort();
  const hasPanes = useIsWide() || isShort;
  const {sharePdf, print} = useDocumentActions();
  const buildReceipt = (): PrintableDocument => renderReceipt(invoice, session.business, format);
  const buildInvoice = (): PrintableDocument => renderInvoice(invoice, session.business, format);

  const printReceipt = {
    label: receipt.printReceipt,
    icon: 'receipt-text-outline',
    onPress: () => print.run(buildReceipt),
  } as const;
  const menu = (
    <ActionMenu
      variant="header"
      icon="printer-outline"
      label={exporting.print}
      items={[
        printReceipt,
        {label: receipt.printInvoice, icon: 'file-document-outline', onPress: () => print.run(buildInvoice)},
        {label: receipt.shareReceipt, icon: 'share-variant-outline', onPress: () => sharePdf.run(buildReceipt)},
      ]}
    />
  );
  const documentButtons = (
    <>
      {isTablet && <Button isLarge isFlexible variant="outline" isBusy={print.isRunning} {...printReceipt} />}
      <Button
        isLarge
        isFlexible
        variant="outline"
        icon="share-variant-outline"
        label={exporting.sharePdf}
        isBusy={sharePdf.isRunning}
        onPress={() => sharePdf.run(buildInvoice)}
      />
    </>
  );
  const newSaleButton = (
    <Button isLarge isFlexible={!hasPanes} variant="commit" label={receipt.newSale} onPress={navigation.goBack} />
  );
  const actionBar = (
    <ActionBar>
      {documentButtons}
      {newSaleButton}
    </ActionBar>
  );

  return (
    <Sheet title={receipt.title} actions={menu} footer={!hasPanes && actionBar}>
      <NextSaleListener isPaused={print.isRunning || sharePdf.isRunning} onNextSale={navigation.goBack} />
      {hasPanes ? (
        <Row gap="lg" isFlexible style={[styles.panes, isShort && styles.shortPanes]}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.flexible}
            contentContainerStyle={styles.growing}>
            <ReceiptCard invoice={invoice} style={styles.growing} />
          </ScrollView>
          <Column isFlexible>
            <SaleResult invoice={invoice} />
            <ButtonRow>{documentButtons}</ButtonRow>
            {newSaleButton}
          </Column>
        </Row>
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.column}>
          <SaleResult invoice={invoice} />
          <ReceiptCard invoice={invoice} />
        </ScrollView>
      )}
    </Sheet>
  );
}

export function ReceiptSheet({route: {params}}: SheetScreenProps<'Receipt'>): ReactElement {
  const query = useLocalQuery(['receipt', params.salesDocId], ['salesDocs'], sql =>
    findRecord(sql, 'salesDocs', params.salesDocId),
  );
  return (
    <QuerySheet title={receipt.title} query={query}>
      {invoice => <Receipt invoice={invoice} />}
    </QuerySheet>
  );
}

const styles = StyleSheet.create({
  flexible: {flex: 1},
  panes: {
    width: '100%',
    maxWidth: 1088,
    maxHeight: 860,
    alignSelf: 'center',
    alignItems: 'stretch',
    padding: spacing.lg,
  },
  shortPanes: {padding: spacing.md},
  growing: {flexGrow: 1},
  column: {flexGrow: 1, gap: spacing.md, padding: spacing.gutter},
  result: {alignItems: 'center', justifyContent: 'center'},
  resultPanel: {
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
});
