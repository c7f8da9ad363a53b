import {useWindowDimensions} from 'react-native';

import {sizes} from '../constants/theme';

/** A phone on its side is wide enough for two panes, but not tall enough. */
const MIN_TABLET_HEIGHT = 500;

/** Large text needs as much more room as a narrower window would. */
function useHasRoom(minWidth: number): boolean {
  const {width, height, fontScale} = useWindowDimensions();
  return width >= minWidth * Math.max(fontScale, 1) && height >= MIN_TABLET_HEIGHT;
}

/** True when the window has room for two panes, table columns and two-column forms. */
export function useIsWide(): boolean {
  return useHasRoom(sizes.wideLayout);
}

/** True for a tablet in either orientation, which has room for labels on its icon buttons. */
export function useIsTablet(): boolean {
  return useHasRoom(sizes.tabletLayout);
}

/** True for a phone on its side, where a pinned footer would leave no room for the content. */
export function useIsShort(): boolean {
  const {width, height} = useWindowDimensions();
  return width > height && height < MIN_TABLET_HEIGHT;
}
