import type {ReactElement} from 'react';

import {common} from '../constants/strings/common';
import {Button, ButtonRow} from './Button';
import type {Choice} from './Chip';
import type {IconName} from './Icon';

interface SegmentedControlProps<Value> {
  choices: readonly (Choice<Value> & {icon?: IconName})[];
  value: Value;
  onChange(value: Value): void;
  isLarge?: boolean;
}

/** Two to four choices side by side, such as payment methods. */
export function SegmentedControl<Value>({
  choices,
  value,
  onChange,
  isLarge,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <ButtonRow>
      {choices.map(choice => (
        <Button
          key={choice.label}
          isFlexible
          isLarge={isLarge}
          variant={choice.value === value ? 'primary' : 'outline'}
          label={choice.label}
          accessibilityHint={choice.value === value ? common.selected : undefined}
          icon={choice.icon}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </ButtonRow>
  );
}
