import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Row} from '../../components/Stack';
import {imports, importStepNames} from '../../constants/strings/imports';
import {colors, radii, spacing} from '../../constants/theme';
import {useIsWide} from '../../hooks/useWindowSize';

type StepName = keyof typeof importStepNames;

const STEP_NAMES = Object.keys(importStepNames) as StepName[];

/** Shows in the header how far the import has come. */
export function StepIndicator({stepName}: {stepName: StepName}): ReactElement {
  const currentIndex = STEP_NAMES.indexOf(stepName);
  const label = imports.stepOf(currentIndex + 1, STEP_NAMES.length);
  if (!useIsWide()) {
    return (
      <AppText color="onPrimaryMuted" style={styles.indicator}>
        {label}
      </AppText>
    );
  }
  return (
    <Row accessible aria-label={label} gap="lg" style={styles.indicator}>
      {STEP_NAMES.map((name, index) => (
        <Row key={name}>
          <View style={[styles.dot, index === currentIndex && styles.currentDot]}>
            {index < currentIndex ? (
              <Icon name="check" size={16} color="onPrimary" />
            ) : (
              <AppText size="caption" weight="bold" color={index === currentIndex ? 'text' : 'onPrimaryMuted'}>
                {index + 1}
              </AppText>
            )}
          </View>
          <AppText weight="medium" color={index === currentIndex ? 'onPrimary' : 'onPrimaryMuted'}>
            {importStepNames[name]}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  indicator: {paddingHorizontal: spacing.sm},
  dot: {
    minWidth: 24,
    minHeight: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.onPrimaryFill,
  },
  currentDot: {backgroundColor: colors.accent},
});
