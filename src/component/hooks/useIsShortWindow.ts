import {useWindowDimensions} from 'react-native';

const MIN_REGULAR_HEIGHT = 500;

/** True for a phone in landscape, where a layout trades height for width. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
