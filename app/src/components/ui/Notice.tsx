import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, tones } from '../../lib/tokens';
import { Icon, type IconName } from './Icon';
import { useRoom } from './room';
import { Text } from './Text';

const icons = {
  info: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
} as const;

interface Props {
  /** Without a text nothing is shown, so `text={error?.message}` needs no condition. */
  text: string | undefined;
  title?: string;
  tone?: keyof typeof icons;
  icon?: IconName;
  /** A button on the right. */
  action?: ReactNode;
}

export function Notice({ text, title, tone = 'info', icon, action }: Props): ReactElement | null {
  const { narrow } = useRoom();
  if (!text) return null;
  const { ground, ink } = tones[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.notice, narrow && styles.stacked, { backgroundColor: colors[ground] }]}
    >
      <Icon name={icon ?? icons[tone]} color={ink} />
      <View style={narrow ? styles.beneath : styles.words}>
        {!!title && (
          <Text variant="strong" color={ink}>
            {title}
          </Text>
        )}
        <Text variant="small" color={ink}>
          {text}
        </Text>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.ms,
    padding: space.ms,
    borderRadius: radius.sm,
  },
  stacked: { flexDirection: 'column', alignItems: 'flex-start', gap: space.xs },
  beneath: { alignSelf: 'stretch' },
  words: { flex: 1 },
});
