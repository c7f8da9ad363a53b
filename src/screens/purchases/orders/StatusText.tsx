import type {ReactElement} from 'react';

import {AppText} from '../../../components/AppText';
import type {BadgeProps} from '../../../components/Badge';
import {tones} from '../../../constants/theme';

/** A badge's label in its colour, for use among a row's details. */
export function StatusText({label, tone}: BadgeProps): ReactElement {
  return (
    <AppText size="caption" weight="medium" color={tones[tone].color}>
      {label}
    </AppText>
  );
}
