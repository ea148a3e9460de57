import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { type RefObject, useCallback, useEffect, useRef } from 'react';

/** The rows have settled once they have not moved for this long. */
const SETTLED_MS = 1000;

interface Place<Row> extends Pick<FlashListProps<Row>, 'onScroll' | 'onCommitLayoutEffect'> {
  /** Call when the reader scrolls. */
  release(): void;
}

/**
 * A new width makes a list forget its rows' heights, and with them the reader's place. While `wanted`, this holds the
 * first row in view at the top until the rows around it have been measured again.
 */
export function useKeptPlace<Row>(
  list: RefObject<FlashListRef<Row> | null>,
  width: number,
  wanted: boolean,
): Place<Row> {
  const place = useRef({ row: 0, width: 0, heldUntil: 0 }).current;
  const isHeld = (): boolean => wanted && performance.now() < place.heldUntil;

  function hold(): void {
    const y = list.current?.getLayout(place.row)?.y;
    if (!list.current || y === undefined) return;
    if (Math.abs(y + list.current.getFirstItemOffset() - list.current.getAbsoluteLastScrollOffset()) > 2)
      list.current.scrollToOffset({ offset: y, animated: false, skipFirstItemOffset: false });
  }

  function holdOn(): void {
    place.heldUntil = performance.now() + SETTLED_MS;
    hold();
  }

  useEffect(() => {
    if (width === place.width) return;
    place.width = width;
    if (wanted) holdOn();
  });

  return {
    release: useCallback(() => void (place.heldUntil = 0), [place]),
    onCommitLayoutEffect: () => void (isHeld() && holdOn()),
    onScroll({ nativeEvent }) {
      if (isHeld()) hold();
      else if (Math.abs(nativeEvent.layoutMeasurement.width - place.width) <= 1)
        place.row = list.current?.getFirstVisibleIndex() ?? 0;
    },
  };
}
