import { type ReactElement, type ReactNode, useState } from 'react';
import { commonText } from '../../constants/common';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Notice } from './Notice';

interface Props {
  title: string;
  dirty: boolean;
  /** Why the last save failed. */
  failure?: string;
  actions: ReactNode;
  onClose(): void;
  children: ReactNode;
}

/** A dialog that asks before it drops typed text. It asks in place, as iOS shows no dialog over another. */
export function FormDialog({ title, dirty, failure, actions, onClose, children }: Props): ReactElement {
  const [asked, setAsked] = useState(false);
  const asking = asked && dirty;
  const { discard } = commonText;
  const question = (
    <>
      <Button kind="secondary" label={commonText.keepEditing} onPress={() => setAsked(false)} />
      <Button kind="danger" label={discard.action} onPress={onClose} />
    </>
  );
  return (
    <Dialog
      visible
      title={title}
      actions={asking ? question : actions}
      onClose={() => (dirty ? setAsked(true) : onClose())}
    >
      {children}
      <Notice tone="danger" text={failure} />
      {asking && <Notice tone="warning" title={discard.title} text={discard.message} />}
    </Dialog>
  );
}
