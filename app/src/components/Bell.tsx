import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { notificationText } from '../constants/notifications';
import { colors, radius, space } from '../lib/tokens';
import { IconButton, Text } from './ui';

export function Bell({ unread, onPress }: { unread: number; onPress(): void }): ReactElement {
  return (
    <View>
      <IconButton icon="notifications-outline" label={notificationText.bell(unread)} onPress={onPress} />
      {unread > 0 && (
        <View aria-hidden style={styles.count}>
          <Text variant="caption" color="onDark" center allowFontScaling={false}>
            {unread > 99 ? '99+' : unread}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  count: {
    position: 'absolute',
    top: space.xs,
    end: 2,
    minWidth: 16,
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
    pointerEvents: 'none',
  },
});
