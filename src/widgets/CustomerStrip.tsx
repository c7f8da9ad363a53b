import type {Customer} from '@cratewell/domain';
import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useStore} from 'zustand';

import {AppText} from '../components/AppText';
import {Icon} from '../components/Icon';
import {MetaText} from '../components/MetaText';
import {Column} from '../components/Stack';
import {Touchable} from '../components/Touchable';
import {common} from '../constants/strings/common';
import {cartText, customerStrip} from '../constants/strings/pos';
import {colors, spacing} from '../constants/theme';
import {useAction} from '../hooks/useAction';
import {useFormat} from '../hooks/useSessionState';
import type {Cart} from '../store/Cart';
import {CustomerPickerDialog} from './CustomerPickerDialog';

function CreditSummary({customer: {balance, creditLimit}}: {customer: Customer}): ReactElement {
  const format = useFormat();
  const creditLeft = creditLimit - balance;
  const owed =
    balance === 0
      ? customerStrip.owesNothing
      : (balance > 0 ? customerStrip.owes : customerStrip.inCredit)(format.formatMoney(Math.abs(balance)));
  const credit = (
    <AppText size="caption" color={creditLeft < 0 ? 'error' : 'success'}>
      {(creditLeft < 0 ? customerStrip.overLimit : customerStrip.creditLeft)(format.formatMoney(Math.abs(creditLeft)))}
    </AppText>
  );
  return <MetaText parts={[owed, creditLimit === 0 && balance <= 0 ? customerStrip.noCredit : credit]} />;
}

/** A cart's customer with their balance and credit left. Pressing it opens the picker. */
export function CustomerStrip({cart, isRequired = false}: {cart: Cart; isRequired?: boolean}): ReactElement {
  const customer = useStore(cart.store, state => state.customer);
  const [isPicking, setIsPicking] = useState(false);
  const setCustomer = useAction(cartText.changeAction, (customerId: string | null) => cart.setCustomer(customerId));
  return (
    <>
      <Touchable
        aria-label={customer ? customerStrip.change(customer.name) : customerStrip.choose}
        onPress={() => setIsPicking(true)}
        style={styles.strip}>
        <Icon name="account-outline" size={24} color="primary" />
        <Column gap="none" isFlexible>
          <AppText size="label" weight="medium" numberOfLines={1}>
            {customer?.name ?? (isRequired ? customerStrip.choose : common.walkInCustomer)}
          </AppText>
          {customer ? (
            <CreditSummary customer={customer} />
          ) : (
            !isRequired && <MetaText parts={[customerStrip.chooseHint]} />
          )}
        </Column>
        <Icon name="chevron-down" />
      </Touchable>
      {isPicking && (
        <CustomerPickerDialog
          noCustomerLabel={isRequired ? undefined : customerStrip.walkIn}
          onSelect={setCustomer.run}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: {
    minHeight: 69,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.primaryRule,
    backgroundColor: colors.primaryContainer,
  },
});
