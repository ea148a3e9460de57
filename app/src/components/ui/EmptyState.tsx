import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, space } from '../../lib/tokens';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress(): unknown };
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.empty}>
      <Icon name={icon} size={48} />
      <Text variant="title" center>
        {title}
      </Text>
      {!!message && (
        <Text color="muted" center>
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

/** In place of a screen that a link reaches, but that is not this user's to use. */
export const Locked = ({ reason }: { reason: string }): ReactElement => (
  <EmptyState icon="lock-closed-outline" title={reason} />
);

const styles = StyleSheet.create({
  empty: {
    alignItems: 'center',
    alignSelf: 'center',
    gap: space.sm,
    width: '100%',
    maxWidth: sizes.dialog,
    paddingHorizontal: space.md,
    paddingVertical: space.xxl,
  },
  action: { marginTop: space.sm },
});
