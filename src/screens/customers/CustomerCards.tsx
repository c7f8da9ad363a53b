import type {Customer} from '@cratewell/domain';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Card} from '../../components/Card';
import {EmailRow, PhoneRow} from '../../components/ContactRows';
import {Column} from '../../components/Stack';
import {IconRow} from '../../components/ValueRow';
import {accounts} from '../../constants/strings/accounts';
import {customerEditor} from '../../constants/strings/customers';
import {invoiceText} from '../../constants/strings/pos';
import {useRecord} from '../../hooks/useQueries';
import {useIsShort, useIsTablet, useIsWide} from '../../hooks/useWindowSize';
import {AgeingCard, BalanceCard} from '../../widgets/AccountCards';

function ContactCard({customer}: {customer: Customer}): ReactElement {
  const {phone, email, address, taxId, taxExempt} = customer;
  const {data: priceList} = useRecord('priceLists', customer.priceListId);
  return (
    <Card title={accounts.detailsTitle} style={styles.contactCard}>
      {phone && <PhoneRow phone={phone} />}
      {email && <EmailRow email={email} />}
      {address && <IconRow icon="map-marker-outline" text={address} />}
      {taxId && <IconRow icon="card-account-details-outline" text={invoiceText.taxId(taxId)} />}
      <IconRow icon="tag-outline" text={priceList?.name ?? customerEditor.standardPrices} />
      <IconRow icon="calendar-clock-outline" text={accounts.daysToPay(customer.paymentTermsDays)} />
      {taxExempt && <IconRow icon="percent-outline" text={customerEditor.taxExempt} />}
    </Card>
  );
}

/** A customer's balance, ageing and details: in two columns on an upright tablet or a phone on its side. */
export function CustomerCards({customer}: {customer: Customer}): ReactElement {
  const isWide = useIsWide();
  const isTablet = useIsTablet();
  const hasTwoColumns = useIsShort() || (isTablet && !isWide);
  return (
    <Column style={hasTwoColumns && styles.columns}>
      <Column isFlexible={hasTwoColumns}>
        <BalanceCard balance={customer.balance} creditLimit={customer.creditLimit} />
        <AgeingCard account={customer} />
      </Column>
      <Column isFlexible={hasTwoColumns}>
        <ContactCard customer={customer} />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  columns: {flexDirection: 'row'},
  contactCard: {flexGrow: 1},
});
