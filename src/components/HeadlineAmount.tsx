import type {ReactElement} from 'react';

import {AppText, type AppTextProps} from './AppText';

/** The characters that fit a small phone's card at the display size, with text at 130%. */
const MAX_DISPLAY_LENGTH = 12;

/** The main amount of a card. A long one is drawn smaller, so that it never breaks between digits. */
export function HeadlineAmount({amount, color}: {amount: string} & Pick<AppTextProps, 'color'>): ReactElement {
  return (
    <AppText
      size={amount.length > MAX_DISPLAY_LENGTH ? 'figure' : 'display'}
      weight="bold"
      color={color}
      numberOfLines={1}
      adjustsFontSizeToFit>
      {amount}
    </AppText>
  );
}
