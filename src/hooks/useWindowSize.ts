import {useWindowDimensions} from 'react-native';

import {sizes} from '../constants/theme';

/** A phone on its side is wide enough for two panes, but not tall enough. */
const MIN_WIDE_LAYOUT_HEIGHT = 500;

/** True when the window has room for two panes, table columns and two-column forms. */
export function useIsWide(): boolean {
  const {width, height} = useWindowDimensions();
  return width >= sizes.wideLayout && height >= MIN_WIDE_LAYOUT_HEIGHT;
}

/** True for a phone on its side, where a pinned footer would leave no room for the content. */
export function useIsShort(): boolean {
  const {width, height} = useWindowDimensions();
  return width > height && height < MIN_WIDE_LAYOUT_HEIGHT;
}
