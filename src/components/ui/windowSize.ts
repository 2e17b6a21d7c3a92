import { useWindowDimensions } from 'react-native';

const MIN_TALL_WINDOW_HEIGHT = 740;
const MIN_REGULAR_WINDOW_WIDTH = 375;

/** True in a window that is too short for a full-size camera, figure or logo above its content. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT;
}

/** True on a phone whose rows of controls have room for an icon or a label, but not both. */
export function useIsNarrowWindow(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WINDOW_WIDTH;
}
