import type { Notification } from '@vlm/contract/notifications';
import type { ComponentProps, ReactElement } from 'react';
import { notificationText } from '../constants/notifications';
import { embed } from '../lib/format';
import { type IconName, Row } from './ui';

const icons: Record<Notification['targetType'], IconName> = {
  thread: 'megaphone',
  video: 'play',
  file: 'document',
  gradeItem: 'ribbon',
  quiz: 'help',
};

type Props = { notification: Notification } & Partial<ComponentProps<typeof Row>>;

export function NotificationRow({ notification, ...rest }: Props): ReactElement {
  return (
    <Row
      icon={icons[notification.targetType]}
      tone={notification.read ? 'neutral' : 'info'}
      title={notification.title}
      subtitle={`${notificationText.kind(notification)} · ${embed(notification.courseName)}`}
      {...rest}
    />
  );
}
