import type { ReactElement } from 'react';
import { DeliveryBadge, Refusal } from '../components/discussion/Delivery';
import { Card, Inline, List, Screen, Text } from '../components/ui';
import { outboxText as text } from '../constants/discussion';
import { draftActions, useOutbox } from '../hooks/outbox';
import { textOf } from '../services/outbox/writes';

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
