import { useWindowDimensions } from 'react-native';

const MIN_TALL_WINDOW_HEIGHT = 740;
const MIN_REGULAR_WINDOW_WIDTH = 375;

/** True on a phone that has no room for the full-size camera or total above the cart or keypad. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT;
}

/** True on a phone whose rows of controls have room for an icon or a label, but not both. */
export function useIsNarrowWindow(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WINDOW_WIDTH;
}
