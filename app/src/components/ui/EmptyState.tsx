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
