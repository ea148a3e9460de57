import { type ReactElement, type Ref, useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

const places = new WeakMap<Element, number>();

function WebCell({
  index,
  ref,
  onLayout,
  ...rest
}: ViewProps & { index: number; ref?: Ref<View> }): ReactElement {
  const view = useRef<View>(null);
  useImperativeHandle(ref, () => view.current!, []);
  useLayoutEffect(() => {
    const cell = view.current as unknown as Element;
    const parent = cell.parentElement!;
    places.set(cell, index);
    const next = Array.from(parent.children).find((other) => (places.get(other) ?? -1) > index) ?? null;
    if (cell.nextElementSibling !== next) parent.insertBefore(cell, next);
  }, [index]);
  // A size is reported a moment late. If the list has shrunk since, FlashList throws on the row's old index.
  const report = useRef(onLayout);
  useLayoutEffect(() => void (report.current = onLayout));
  return <View ref={view} onLayout={(event) => view.current && report.current?.(event)} {...rest} />;
}

/**
 * A `CellRendererComponent` for FlashList, which leaves a recycled row where it was in the page. This moves the row to
 * its place, since the Tab key, text selection and a browser's screen reader follow the page's order.
 */
export const OrderedCell = Platform.OS === 'web' ? WebCell : undefined;
