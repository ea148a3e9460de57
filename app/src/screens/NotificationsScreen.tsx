import { courseRoutes } from '@vlm/contract/courses';
import { notificationRoutes } from '@vlm/contract/notifications';
import type { ReactElement } from 'react';
import { NotificationRow } from '../components/NotificationRow';
import { Badge, Button, List, Screen, Text } from '../components/ui';
import { notificationText as text } from '../constants/notifications';
import { useRouteMutation } from '../hooks/api';
import { useNotifications, useOpenNotification, useUnreadCount } from '../hooks/notifications';
import { formatAgo } from '../lib/format';

export function NotificationsScreen(): ReactElement {
  const notifications = useNotifications();
  const unread = useUnreadCount();
  const open = useOpenNotification();
  const markAll = useRouteMutation(notificationRoutes.markRead, {
    refresh: [notificationRoutes.list, courseRoutes.list],
  });
  return (
    <Screen
      title={text.title}
      actions={
        unread > 0 && (
          <Button compact kind="text" label={text.markAll} onPress={() => markAll.mutate({ body: {} })} />
        )
      }
    >
      <List
        query={notifications}
        items={notifications.items}
        empty={{ icon: 'notifications-outline', title: text.empty, message: text.emptyHint }}
        renderItem={(notification) => (
          <NotificationRow
            notification={notification}
            value={!notification.read && <Badge tone="solid" label={text.unread} />}
            onPress={() => open(notification)}
          >
            <Text variant="caption" color="subtle">
              {formatAgo(notification.createdAt)}
            </Text>
          </NotificationRow>
        )}
      />
    </Screen>
  );
}
