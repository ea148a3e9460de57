import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { DeliveryBadge, Refusal } from '../components/discussion/Delivery';
import { Button, Card, Inline, List, Notice, Screen, Text } from '../components/ui';
import { outboxText as text } from '../constants/discussion';
import { draftActions, useOutbox } from '../hooks/outbox';
import { textOf } from '../services/outbox/writes';

interface NoticeProps {
  /** Without one, the drafts of every course count. */
  courseId?: string;
  style?: StyleProp<ViewStyle>;
}

/** Leads to refused drafts, whose own screen may be gone: a removed thread, a chat switched off, a lost course. */
export function UnsentNotice({ courseId, style }: NoticeProps): ReactElement | null {
  const navigation = useNavigation();
  const drafts = useOutbox().filter(
    (write) => write.refusal && write.courseId === (courseId ?? write.courseId),
  );
  if (drafts.length === 0) return null;
  return (
    <View style={style}>
      <Notice
        tone="warning"
        text={text.refused(drafts.length)}
        action={
          <Button compact kind="text" label={text.review} onPress={() => navigation.navigate('Unsent')} />
        }
      />
    </View>
  );
}

export function UnsentScreen(): ReactElement {
  return (
    <Screen title={text.title}>
      <List
        items={useOutbox()}
        gap="ms"
        empty={{ icon: 'checkmark-done-outline', title: text.empty }}
        renderItem={(write) => (
          <Card>
            <Inline wrap>
              <Text variant="strong">{text.kinds[write.kind]}</Text>
              <DeliveryBadge write={write} />
            </Inline>
            <Text selectable numberOfLines={12}>
              {textOf(write)}
            </Text>
            <Refusal write={write} actions={draftActions} />
          </Card>
        )}
      />
    </Screen>
  );
}
