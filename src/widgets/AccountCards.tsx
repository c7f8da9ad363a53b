import {AGEING_BUCKETS, calculateAccountAgeing, type Account, type Ageing} from '@cratewell/domain';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {AppText} from '../components/AppText';
import {Card} from '../components/Card';
import {HeadlineAmount} from '../components/HeadlineAmount';
import {ProgressBar} from '../components/ProgressBar';
import {Column, Row} from '../components/Stack';
import {ValueRow} from '../components/ValueRow';
import {accounts, ageingBucketNames} from '../constants/strings/accounts';
import {common} from '../constants/strings/common';
import {customerStrip} from '../constants/strings/pos';
import {useFormat} from '../hooks/useSessionState';

function CreditBar({balance, creditLimit}: {balance: number; creditLimit: number}): ReactElement {
  const format = useFormat();
  const isOverLimit = balance > creditLimit;
  const difference = format.formatMoney(Math.abs(creditLimit - balance));
  return (
    <>
      <ProgressBar
        label={accounts.creditUsed}
        fraction={balance / creditLimit}
        color={isOverLimit ? 'error' : 'primary'}
      />
      <Row style={styles.creditFigures}>
        <AppText size="caption" weight="medium" color={isOverLimit ? 'error' : 'success'}>
          {isOverLimit ? customerStrip.overLimit(difference) : customerStrip.creditLeft(difference)}
        </AppText>
        <AppText size="caption" color="textSecondary">
          {accounts.limit(format.formatMoney(creditLimit))}
        </AppText>
      </Row>
    </>
  );
}

interface BalanceCardProps {
  balance: number;
  label?: string;
  /** Without it, as for a supplier, the card has no credit bar. */
  creditLimit?: number;
}

export function BalanceCard({balance, label = accounts.balance, creditLimit}: BalanceCardProps): ReactElement {
  const format = useFormat();
  return (
    <Card>
      <Column gap="none">
        <AppText size="caption" weight="medium" color="textSecondary">
          {balance < 0 ? accounts.inCredit : label}
        </AppText>
        <HeadlineAmount amount={format.formatMoney(Math.abs(balance))} color={balance < 0 ? 'success' : 'text'} />
      </Column>
      {creditLimit === 0 && (
        <AppText size="caption" color="textSecondary">
          {customerStrip.noCredit}
        </AppText>
      )}
      {creditLimit !== undefined && creditLimit > 0 && <CreditBar balance={balance} creditLimit={creditLimit} />}
    </Card>
  );
}

export function AgeingRows({ageing}: {ageing: Ageing}): ReactElement[] {
  const format = useFormat();
  return AGEING_BUCKETS.map(bucket => (
    <ValueRow
      key={bucket}
      label={ageingBucketNames[bucket]}
      value={ageing[bucket] === 0 ? common.emptyValue : format.formatMoney(ageing[bucket])}
      color={bucket !== 'notDue' && ageing[bucket] > 0 ? 'error' : 'text'}
    />
  ));
}

/** What a customer or a supplier account owes, by age. It is left out while nothing is owed. */
export function AgeingCard({account}: {account: Account}): ReactElement | null {
  const ageing = calculateAccountAgeing(account, useFormat().getToday());
  return ageing.total === 0 ? null : (
    <Card title={accounts.ageingTitle}>
      <AgeingRows ageing={ageing} />
    </Card>
  );
}

const styles = StyleSheet.create({
  creditFigures: {flexWrap: 'wrap', justifyContent: 'space-between'},
});
