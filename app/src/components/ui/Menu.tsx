import { type ReactElement, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { type ColorName, radius, space } from '../../lib/tokens';
import { IconButton } from './Button';
import { Sheet } from './Dialog';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface MenuItem {
  label: string;
  icon: IconName;
  danger?: boolean;
  onPress(): unknown;
}

interface Props {
  /** Names the button for screen readers. */
  label: string;
  /** Heads the sheet, where that is not `label`. */
  title?: string;
  icon?: IconName;
  color?: ColorName;
  /** Items that are `false` are left out. */
  items: (MenuItem | false | undefined)[];
}

/** A "more" button that opens a sheet of actions. */
export function Menu({
  label,
  title = label,
  icon = 'ellipsis-vertical',
  color,
  items,
}: Props): ReactElement {
  const [open, setOpen] = useState(false);
  const chosen = useRef<MenuItem>(undefined);

  function run(): void {
    chosen.current?.onPress();
    chosen.current = undefined;
  }

  function choose(item: MenuItem): void {
    chosen.current = item;
    setOpen(false);
    // iOS shows no dialog or picker while another is still closing.
    if (Platform.OS !== 'ios') run();
  }

  return (
    <>
      <IconButton icon={icon} color={color} size={20} label={label} onPress={() => setOpen(true)} />
      <Sheet scroll visible={open} title={title} onClose={() => setOpen(false)} onClosed={run}>
        <View style={styles.items}>
          {items.map(
            (item) =>
              item && (
                <Touchable key={item.label} onPress={() => choose(item)} style={styles.item}>
                  <Icon name={item.icon} color={item.danger ? 'danger' : 'subtle'} />
                  <Text color={item.danger ? 'danger' : 'text'} style={styles.label}>
                    {item.label}
                  </Text>
                </Touchable>
              ),
          )}
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  items: { paddingHorizontal: space.sm, paddingBottom: space.sm },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 48,
    padding: space.sm,
    borderRadius: radius.sm,
  },
  label: { flex: 1 },
});
