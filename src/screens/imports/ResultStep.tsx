import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {Column, Row} from '../../components/Stack';
import {common} from '../../constants/strings/common';
import {imports} from '../../constants/strings/imports';
import {FailedRowsButton} from './FailedRowsButton';
import {countWrittenRows, PlanSheet, type PlanStepProps} from './PlanSheet';

export function ResultStep({flow, ...sheetProps}: PlanStepProps): ReactElement {
  const navigation = useNavigation();
  const {draft, plan} = sheetProps;
  const writtenCount = countWrittenRows(plan);
  const failedCount = plan.totals.rowCounts.error;
  return (
    <PlanSheet
      {...sheetProps}
      isPosted
      buttons={
        <>
          <Button
            isFlexible
            variant="outline"
            label={imports.importAnother}
            onPress={() => flow.setStep({name: 'file'})}
          />
          <Button isFlexible label={common.done} onPress={navigation.goBack} />
        </>
      }>
      <Card>
        <Row gap="md">
          <Icon
            name={writtenCount > 0 ? 'check-circle' : 'alert-circle'}
            size={36}
            color={writtenCount > 0 ? 'success' : 'error'}
          />
          <Column isFlexible>
            <AppText role="heading" size="heading" weight="bold">
              {imports.imported(writtenCount)}
            </AppText>
          </Column>
        </Row>
        {failedCount > 0 && (
          <>
            <AppText color="textSecondary">{imports.failed(failedCount)}</AppText>
            <FailedRowsButton draft={draft} plan={plan} />
          </>
        )}
      </Card>
    </PlanSheet>
  );
}
