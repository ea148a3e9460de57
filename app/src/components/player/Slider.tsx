import { type ReactElement, useRef, useState } from 'react';
import {
  type GestureResponderEvent,
  Platform,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { colors, radius, sizes, space } from '../../lib/tokens';
import { Text } from '../ui';

interface Props {
  label: string;
  value: number;
  max: number;
  /** How far an arrow key or a screen reader's swipe moves it. */
  step: number;
  buffered?: number;
  valueText: string;
  /** Shown above the pointer. With it, a drag takes effect only when it ends. */
  preview?(value: number): string;
  onChange(value: number): void;
  onDrag?(dragging: boolean): void;
  style?: StyleProp<ViewStyle>;
}

const adjustments = [{ name: 'increment' }, { name: 'decrement' }];

/** A slider on a dark ground, for touch, mouse, keyboard and screen readers. */
export function Slider(props: Props): ReactElement {
  const { label, value, max, step, buffered = 0, valueText, preview, onChange, onDrag } = props;
  const box = useRef({ left: 0, width: 1 });
  const [dragged, setDragged] = useState<number>();
  const [hovered, setHovered] = useState<number>();

  const clamp = (to: number): number => Math.min(max, Math.max(0, to));
  const valueAt = (x: number): number => clamp((x / box.current.width) * max);
  const touched = ({ nativeEvent }: GestureResponderEvent): number =>
    valueAt(nativeEvent.pageX - box.current.left);
  const share = (part: number): `${number}%` => `${(clamp(part) / (max || 1)) * 100}%`;

  function drag(event: GestureResponderEvent): void {
    setDragged(touched(event));
    if (!preview) onChange(touched(event));
  }

  function endDrag(): void {
    setDragged(undefined);
    onDrag?.(false);
  }

  const onTheWeb = Platform.OS === 'web' && {
    onPointerMove: ({ nativeEvent }: { nativeEvent: { offsetX: number } }) =>
      setHovered(valueAt(nativeEvent.offsetX)),
    onPointerLeave: () => setHovered(undefined),
    onKeyDown(event: KeyboardEvent) {
      const targets: Record<string, number> = {
        ArrowLeft: value - step,
        ArrowDown: value - step,
        ArrowRight: value + step,
        ArrowUp: value + step,
        PageDown: value - max / 10,
        PageUp: value + max / 10,
        Home: 0,
        End: max,
      };
      const target = targets[event.key];
      if (target === undefined || event.altKey || event.metaKey) return;
      event.preventDefault();
      onChange(clamp(target));
    },
  };

  const pointed = dragged ?? hovered;
  return (
    <View
      accessible
      // Phones know a slider by the older name only.
      accessibilityRole="adjustable"
      tabIndex={0}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={Math.round(max)}
      aria-valuenow={Math.round(clamp(value))}
      aria-valuetext={valueText}
      accessibilityActions={adjustments}
      onAccessibilityAction={({ nativeEvent }) =>
        onChange(clamp(value + (nativeEvent.actionName === 'increment' ? step : -step)))
      }
      onLayout={({ nativeEvent }) => (box.current.width = nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={(event) => {
        box.current.left = event.nativeEvent.pageX - event.nativeEvent.locationX;
        onDrag?.(true);
        drag(event);
      }}
      onResponderMove={drag}
      onResponderRelease={(event) => {
        onChange(touched(event));
        endDrag();
      }}
      onResponderTerminate={endDrag}
      {...onTheWeb}
      style={[styles.slider, props.style]}
    >
      <View style={styles.track}>
        <View style={[styles.part, styles.buffered, { width: share(buffered) }]} />
        <View style={[styles.part, styles.done, { width: share(dragged ?? value) }]} />
        <View
          style={[styles.thumb, pointed !== undefined && styles.held, { left: share(dragged ?? value) }]}
        />
        {preview && pointed !== undefined && (
          <View style={[styles.bubble, { left: share(pointed) }]}>
            <Text variant="caption" color="onDark" style={styles.preview}>
              {preview(pointed)}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: {
    justifyContent: 'center',
    height: sizes.touch,
    cursor: 'pointer',
    ...(Platform.OS === 'web' && { touchAction: 'none', userSelect: 'none' }),
  },
  track: { height: 4, borderRadius: radius.pill, backgroundColor: colors.videoTrack, pointerEvents: 'none' },
  part: { position: 'absolute', height: 4, borderRadius: radius.pill },
  buffered: { backgroundColor: colors.videoBuffer },
  done: { backgroundColor: colors.primaryLight },
  thumb: {
    position: 'absolute',
    top: -5,
    width: 14,
    height: 14,
    marginLeft: -7,
    borderRadius: radius.pill,
    backgroundColor: colors.onDark,
  },
  held: { transform: [{ scale: 1.25 }] },
  bubble: { position: 'absolute', bottom: space.md, width: 120, marginLeft: -60, alignItems: 'center' },
  preview: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.xs,
    backgroundColor: colors.dark,
  },
});
