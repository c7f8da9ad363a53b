import {formatDocumentNumber} from '@cratewell/domain';
import type {ReactElement} from 'react';

import {AppText} from '../../components/AppText';
import {Badge, type BadgeProps} from '../../components/Badge';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmailRow, PhoneRow} from '../../components/ContactRows';
import {DetailSheet} from '../../components/DetailSheet';
import {IconRow, ValueRow} from '../../components/ValueRow';
import {settings, taxRates} from '../../constants/strings/settings';
import {toListState} from '../../hooks/useLists';
import {useBusiness, useFormat} from '../../hooks/useSessionState';
import type {SheetScreenProps} from '../../navigation/routes';
import {listTaxRates, type ListedTaxRate} from './taxRates';
import {useProductCountsByRate} from './useProductCountsByRate';

export function SettingsSheet({navigation}: SheetScreenProps<'Settings'>): ReactElement {
  const business = useBusiness(current => current);
  const format = useFormat();
  const countsQuery = useProductCountsByRate();
  const productCounts = countsQuery.data;
  const {address, phone, email, taxId, receiptFooter} = business;

  const getProductCount = ({rateBp}: ListedTaxRate): number => productCounts?.get(rateBp) ?? 0;
  const getName = ({name}: ListedTaxRate): string => name ?? taxRates.unnamed;
  const getBadge = ({rateBp}: ListedTaxRate): BadgeProps | null =>
    rateBp === business.defaultTaxRateBp ? {label: taxRates.defaultBadge, tone: 'info'} : null;

  function renderBadge(rate: ListedTaxRate): ReactElement | null {
    const badge = getBadge(rate);
    return badge && <Badge {...badge} />;
  }

  return (
    <DetailSheet<ListedTaxRate>
      title={settings.title}
      summary={
        <>
          <Card title={business.name}>
            {address && <IconRow icon="map-marker-outline" text={address} />}
            {phone && <PhoneRow phone={phone} />}
            {email && <EmailRow email={email} />}
            {taxId && <IconRow icon="card-account-details-outline" text={settings.taxIdOf(taxId)} />}
            {!address && !phone && <AppText color="textSecondary">{settings.noProfile}</AppText>}
          </Card>
          <Card title={settings.selling}>
            <ValueRow
              label={settings.nextInvoice}
              value={formatDocumentNumber(business.invoicePrefix, business.nextInvoiceNo)}
            />
            <ValueRow label={settings.discountLimit} value={format.formatPercent(business.maxCashierDiscountBp)} />
            {receiptFooter && <IconRow icon="receipt-text-outline" text={receiptFooter} />}
          </Card>
          <Card title={settings.region}>
            <ValueRow label={settings.currency} value={business.currency} />
            <ValueRow label={settings.timeZone} value={business.timeZone.replace(/_/g, ' ')} />
          </Card>
        </>
      }
      buttons={
        <Button
          isFlexible
          icon="pencil-outline"
          label={settings.edit}
          onPress={() => navigation.navigate('BusinessEditor')}
        />
      }
      listTitle={taxRates.title}
      listAccessory={
        <Button
          variant="text"
          icon="plus"
          label={taxRates.add}
          onPress={() => navigation.navigate('TaxRateEditor', {})}
        />
      }
      listProps={{
        list: toListState(productCounts && listTaxRates(business, productCounts.keys()), countsQuery),
        empty: {icon: 'percent-outline', title: taxRates.emptyTitle, message: taxRates.emptyMessage},
        getKey: ({name, rateBp}) => `${name} ${rateBp}`,
        getSummary: rate => ({
          title: getName(rate),
          details: [taxRates.productCount(getProductCount(rate))],
          amount: format.formatPercent(rate.rateBp),
          badge: getBadge(rate),
        }),
        columns: [
          {header: taxRates.name, weight: 'medium', render: getName},
          {header: '', width: 90, render: renderBadge},
          {
            header: taxRates.products,
            width: 90,
            isNumeric: true,
            render: rate => format.formatQty(getProductCount(rate)),
          },
          {
            header: taxRates.rate,
            width: 90,
            isNumeric: true,
            weight: 'bold',
            render: rate => format.formatPercent(rate.rateBp),
          },
        ],
        onPress: rate => navigation.navigate('TaxRateEditor', {rate}),
      }}
    />
  );
}
