import type {ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {IconDisc} from '../../components/EmptyState';
import {ProgressBar} from '../../components/ProgressBar';
import {Sheet} from '../../components/Sheet';
import {common} from '../../constants/strings/common';
import {imports} from '../../constants/strings/imports';
import {sizes, spacing} from '../../constants/theme';
import {describeError} from '../../format/describeError';
import {useFormat} from '../../hooks/useSessionState';
import type {ImportTask, StepProps} from './useImportFlow';

const TASK_TITLES = {reading: imports.reading, planning: imports.checking, posting: imports.importing};

interface TaskSheetProps extends Pick<StepProps, 'header'> {
  task: ImportTask;
  onCancel(): void;
}

export function TaskSheet({header, task, onCancel}: TaskSheetProps): ReactElement {
  const format = useFormat();
  const interruption = task.name === 'posting' ? task.interruption : undefined;
  const title = interruption ? imports.pausedTitle : TASK_TITLES[task.name];
  return (
    <Sheet {...header}>
      <ScrollView contentContainerStyle={styles.content}>
        <IconDisc icon={interruption ? 'pause' : 'file-import-outline'} tone={interruption ? 'warning' : 'info'} />
        <AppText role="heading" size="heading" weight="medium" align="center">
          {title}
        </AppText>
        {task.name === 'reading' ? (
          <ActivityIndicator aria-label={title} />
        ) : (
          <>
            <ProgressBar label={title} fraction={task.progress} color={interruption ? 'warning' : 'primary'} />
            <AppText weight="bold">{imports.percent(task.progress)}</AppText>
          </>
        )}
        {task.name === 'planning' && (
          <Button variant="outline" label={common.cancel} onPress={onCancel} style={styles.button} />
        )}
        {task.name === 'posting' && (
          <AppText color="textSecondary" align="center">
            {interruption ? imports.pausedMessage(describeError(interruption.error, format)) : imports.importingMessage}
          </AppText>
        )}
        {interruption && <Button label={imports.resume} onPress={interruption.resume} style={styles.button} />}
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: sizes.dialogWidth,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gutter,
    padding: spacing.lg,
  },
  button: {minWidth: 240},
});
