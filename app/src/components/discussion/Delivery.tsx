import type { ReactElement } from 'react';
import { commonText } from '../../constants/common';
import { outboxText as text } from '../../constants/discussion';
import type { Queued } from '../../services/outbox/writes';
import { Badge, Button, Inline, Notice, Stack } from '../ui';

export type DraftActions = Record<'retry' | 'copy' | 'discard', (write: Queued) => unknown>;

export function DeliveryBadge({ write }: { write: Queued | undefined }): ReactElement | null {
  if (!write) return null;
  return write.refusal ? (
    <Badge tone="danger" icon="alert-circle" label={text.notSent} />
  ) : (
    <Badge tone="warning" icon="time-outline" label={text.pending} />
  );
}

interface Props {
  write: Queued | undefined;
  actions: DraftActions;
}

/** Why the server refused a write, and what can be done with it. Nothing for any other write. */
export function Refusal({ write, actions }: Props): ReactElement | null {
  if (!write?.refusal) return null;
  return (
    <Stack gap="xs">
      <Notice tone="danger" text={write.refusal} />
      <Inline gap="xs" wrap>
        <Button compact kind="text" label={commonText.retry} onPress={() => actions.retry(write)} />
        <Button compact kind="text" label={text.copy} onPress={() => actions.copy(write)} />
        <Button compact kind="text" label={text.discard} onPress={() => actions.discard(write)} />
      </Inline>
    </Stack>
  );
}
