import type {DecimalSeparator} from '@cratewell/domain';
import type {ReactElement} from 'react';

import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Field} from '../../components/fields/Field';
import {SwitchField} from '../../components/fields/SwitchField';
import {Notice} from '../../components/Notice';
import {SegmentedControl} from '../../components/SegmentedControl';
import {imports, importStepNames} from '../../constants/strings/imports';
import {useIsOffline} from '../../hooks/useSessionState';
import {FailedRowsButton} from './FailedRowsButton';
import {countWrittenRows, PlanSheet, type PlanStepProps} from './PlanSheet';

export function PreviewStep({flow, ...sheetProps}: PlanStepProps): ReactElement {
  const {draft, plan} = sheetProps;
  const isOffline = useIsOffline();
  const writtenCount = countWrittenRows(plan);
  const failedCount = plan.totals.rowCounts.error;
  const offersSkus = plan.totals.missingSkuCount > 0 || draft.generateSkus === true;
  const offersSeparator =
    draft.decimalSeparator !== undefined ||
    plan.rows.some(row => row.issues.some(({code}) => code === 'ambiguousNumber'));
  return (
    <PlanSheet
      {...sheetProps}
      isPosted={false}
      buttons={
        <>
          <Button
            variant="outline"
            label={importStepNames.columns}
            icon="arrow-left"
            onPress={() => flow.setStep({name: 'columns', draft})}
          />
          <Button
            isFlexible
            variant="commit"
            label={imports.importRows(writtenCount)}
            isDisabled={writtenCount === 0 || isOffline}
            onPress={() => flow.post(draft, plan)}
          />
        </>
      }>
      {isOffline && <Notice tone="warning" icon="cloud-off-outline" message={imports.offline} />}
      {writtenCount === 0 ? (
        <Notice tone="neutral" message={imports.nothingToImport} />
      ) : (
        failedCount > 0 && <Notice tone="warning" message={imports.willFail(failedCount)} />
      )}
      {writtenCount === 0 && failedCount > 0 && <FailedRowsButton draft={draft} plan={plan} />}
      {(offersSkus || offersSeparator) && (
        <Card title={imports.optionsTitle}>
          {offersSkus && (
            <SwitchField
              label={imports.generateSkus}
              hint={imports.generateSkusHint}
              value={draft.generateSkus ?? false}
              onChange={generateSkus => flow.preview({...draft, generateSkus})}
            />
          )}
          {offersSeparator && (
            <Field label={imports.decimalSeparator}>
              <SegmentedControl<DecimalSeparator | undefined>
                choices={[
                  {value: '.', label: imports.decimalSeparators.point},
                  {value: ',', label: imports.decimalSeparators.comma},
                ]}
                value={draft.decimalSeparator}
                onChange={decimalSeparator => flow.preview({...draft, decimalSeparator})}
              />
            </Field>
          )}
        </Card>
      )}
    </PlanSheet>
  );
}
