import { useWindowDimensions } from 'react-native';

interface Room {
  /** The phone's text size, where 1 is the usual. A browser's zoom shrinks the window instead. */
  fontScale: number;
  /** Too few letters fit on a line to put things side by side. */
  narrow: boolean;
  /** Too few lines fit to pin much above a list. */
  low: boolean;
}

/** How much room the window has for text of the size that the user chose. */
export function useRoom(): Room {
  const { width, height, fontScale } = useWindowDimensions();
  return { fontScale, narrow: width / fontScale < 300, low: height / fontScale < 560 };
}
