import {createTemplateFile, IMPORT_TYPES, type ImportType} from '@cratewell/domain';
import {useNavigation} from '@react-navigation/native';
import {chunk} from 'es-toolkit';
import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {toChoices} from '../../components/Chip';
import {FieldRow} from '../../components/fields/Field';
import {SelectField} from '../../components/fields/SelectField';
import {Icon, type IconName} from '../../components/Icon';
import {Notice} from '../../components/Notice';
import {ActionBar, ScrollContent, Sheet} from '../../components/Sheet';
import {Column} from '../../components/Stack';
import {Touchable} from '../../components/Touchable';
import {IconRow} from '../../components/ValueRow';
import {imports, importTypes} from '../../constants/strings/imports';
import {colors, radii, spacing} from '../../constants/theme';
import {toSpreadsheetFile} from '../../documents/spreadsheet';
import {useServices} from '../../hooks/contexts';
import {useAction} from '../../hooks/useAction';
import {useAssignedWarehouses, usePriceLists} from '../../hooks/useLookups';
import {useIsOffline} from '../../hooks/useSessionState';
import {showToast} from '../../store/overlays';
import type {ImportTarget} from './importDraft';
import type {StepProps} from './useImportFlow';

const TYPE_ICONS: Record<ImportType, IconName> = {
  products: 'package-variant-closed',
  customers: 'account-multiple-outline',
  suppliers: 'truck-outline',
  prices: 'tag-multiple-outline',
};

function TypeOption({
  type,
  isSelected,
  onPress,
}: {
  type: ImportType;
  isSelected: boolean;
  onPress(): void;
}): ReactElement {
  const {name, detail} = importTypes[type];
  return (
    <Touchable
      role="radio"
      aria-label={name}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption]}>
      <Icon name={TYPE_ICONS[type]} size={28} color="primary" />
      <Column gap="none" isFlexible>
        <AppText size="label" weight="medium">
          {name}
        </AppText>
        <AppText size="caption" color="textSecondary">
          {detail}
        </AppText>
      </Column>
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        size={22}
        color={isSelected ? 'primary' : 'inputBorder'}
      />
    </Touchable>
  );
}

interface FileStepProps extends StepProps {
  /** Why the last file was refused. */
  errorMessage: string | undefined;
  target: ImportTarget;
  onChangeTarget(target: ImportTarget): void;
}

export function FileStep({header, flow, errorMessage, target, onChangeTarget}: FileStepProps): ReactElement {
  const {navigate} = useNavigation();
  const {files} = useServices();
  const isOffline = useIsOffline();
  const warehouses = useAssignedWarehouses() ?? [];
  const priceLists = usePriceLists();
  const [hasTriedPicking, setHasTriedPicking] = useState(false);
  const {type, priceListId} = target;
  const isPriceListMissing = type === 'prices' && !priceListId;

  const shareTemplate = useAction(imports.templateAction, async () => {
    const base64 = createTemplateFile(
      type,
      warehouses.map(({name}) => name),
    );
    await files.shareFile(toSpreadsheetFile(imports.templateName(importTypes[type].name), base64));
  });

  function pickFile(): void {
    setHasTriedPicking(true);
    if (isPriceListMissing) {
      showToast(imports.priceListRequired);
    } else {
      flow.pickFile(target);
    }
  }

  return (
    <Sheet
      {...header}
      footer={
        <ActionBar>
          <Button
            isFlexible
            variant="outline"
            label={imports.getTemplate}
            isBusy={shareTemplate.isRunning}
            onPress={shareTemplate.run}
          />
          <Button isFlexible icon="file-import-outline" label={imports.chooseFile} onPress={pickFile} />
        </ActionBar>
      }>
      {errorMessage !== undefined && <Notice isBanner tone="error" message={errorMessage} />}
      {isOffline && <Notice isBanner tone="warning" icon="cloud-off-outline" message={imports.offline} />}
      <ScrollContent>
        <AppText role="heading" size="title" weight="medium">
          {imports.chooseType}
        </AppText>
        <Column role="radiogroup" aria-label={imports.chooseType}>
          {chunk(IMPORT_TYPES, 2).map(rowTypes => (
            <FieldRow key={rowTypes[0]}>
              {rowTypes.map(option => (
                <TypeOption
                  key={option}
                  type={option}
                  isSelected={option === type}
                  onPress={() => onChangeTarget({...target, type: option})}
                />
              ))}
            </FieldRow>
          ))}
        </Column>
        {type === 'prices' && priceLists.length === 0 && (
          <Notice
            tone={hasTriedPicking ? 'error' : 'info'}
            message={imports.noPriceLists}
            actions={[{label: imports.addPriceList, onPress: () => navigate('PriceLists')}]}
          />
        )}
        {type === 'prices' && priceLists.length > 0 && (
          <SelectField
            label={imports.priceList}
            choices={toChoices(priceLists)}
            value={priceListId}
            onChange={id => onChangeTarget({...target, priceListId: id})}
            error={isPriceListMissing && hasTriedPicking ? imports.priceListRequired : undefined}
          />
        )}
        <Card title={imports.fileTitle}>
          <IconRow icon="file-table-outline" text={imports.fileFormats} />
          <IconRow icon="sync" text={importTypes[type].hint} />
          <IconRow icon="eye-check-outline" text={imports.previewPromise} />
        </Card>
      </ScrollContent>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  selectedOption: {borderColor: colors.primary, backgroundColor: colors.primaryTint},
});
