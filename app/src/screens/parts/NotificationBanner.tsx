import type { Notification } from '@vlm/contract/notifications';
import { type ReactElement, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { NotificationRow } from '../../components/NotificationRow';
import { IconButton } from '../../components/ui';
import { notificationText as text } from '../../constants/notifications';
import { useOpenNotification } from '../../hooks/notifications';
import { firstOfBurst } from '../../lib/bursts';
import { shadows, sizes, space } from '../../lib/tokens';
import { pushChannel } from '../../services/push';

const SHOWN_MS = 6000;
const isFirst = firstOfBurst();

/** Shows a notification for a moment as it arrives. */
export function NotificationBanner(): ReactElement | null {
  const [shown, setShown] = useState<Notification>();
  const open = useOpenNotification();
  const { top } = useSafeAreaInsets();
  useEffect(() => pushChannel.onNotification((one) => isFirst(one) && setShown(one)), []);
  useEffect(() => {
    if (!shown) return;
    AccessibilityInfo.announceForAccessibility(`${text.kind(shown)}: ${shown.title}`);
    const timer = setTimeout(() => setShown(undefined), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [shown]);

  if (!shown) return null;
  return (
    <View role="status" style={[styles.place, { top: top + sizes.header + space.sm }]}>
      <NotificationRow
        notification={shown}
        lines={1}
        style={styles.banner}
        onPress={() => {
          setShown(undefined);
          void open(shown);
        }}
        actions={
          <IconButton icon="close" size={20} label={text.dismiss} onPress={() => setShown(undefined)} />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    start: space.md,
    end: space.md,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  banner: { width: '100%', maxWidth: sizes.form, boxShadow: shadows.floating },
});
