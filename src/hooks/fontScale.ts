import { useWindowDimensions } from 'react-native';

const MIN_LARGE_FONT_SCALE = 1.3;

/** True when the phone's text size leaves too little width for text in adjacent columns. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}
