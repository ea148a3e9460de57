import { scoreOutOf } from '@vlm/contract/grades';
import { type ReactElement, type ReactNode, useState } from 'react';
import { commonText } from '../../constants/common';
import { gradeText as text } from '../../constants/grades';
import { messageOf } from '../../lib/errors';
import { Button, FormDialog, Input } from '../ui';

interface Props {
  /** Names what is being scored. When it changes, the field starts afresh. */
  subject: string;
  title: string;
  score: number | null | undefined;
  most: number;
  hint?: string;
  onSave(points: number): Promise<unknown>;
  /** Without this the field cannot be left empty. */
  onClear?(): Promise<unknown>;
  /** Moves on to the next subject, where there is one. */
  onNext?(): void;
  onClose(): void;
  children: ReactNode;
}

interface Draft {
  subject: string;
  typed: string;
  error?: string;
  failure?: string;
  saving?: boolean;
}

/** Takes one score, for a grade or a short answer. */
export function ScoreDialog(props: Props): ReactElement {
  const { subject, title, score, most, hint, onSave, onClear, onNext, onClose, children } = props;
  const before = String(score ?? '');
  const [kept, setDraft] = useState<Draft>();
  const { typed, error, failure, saving } = kept?.subject === subject ? kept : ({ typed: before } as Draft);

  async function save(then: () => void): Promise<void> {
    if (saving) return;
    // Saving a quiz's own score again would pin it, and a later, better attempt would no longer count.
    if (typed === before && (onClear || typed !== '')) return then();
    const parsed = scoreOutOf(most).safeParse(typed);
    const write = parsed.success ? () => onSave(parsed.data) : typed.trim() === '' && onClear;
    if (!write) return setDraft({ subject, typed, error: parsed.error?.issues[0]?.message });
    setDraft({ subject, typed, saving: true });
    await write().then(then, (cause: unknown) => setDraft({ subject, typed, failure: messageOf(cause) }));
  }

  const actions = (
    <>
      <Button
        kind={onNext ? 'secondary' : 'primary'}
        label={commonText.save}
        loading={saving}
        onPress={() => save(onClose)}
      />
      {onNext && <Button label={text.saveNext} disabled={saving} onPress={() => save(onNext)} />}
    </>
  );
  return (
    <FormDialog title={title} dirty={typed !== before} failure={failure} actions={actions} onClose={onClose}>
      {children}
      <Input
        key={subject}
        autoFocus
        selectTextOnFocus
        inputMode="decimal"
        label={text.score(most)}
        hint={hint}
        error={error}
        value={typed}
        onChangeText={(next) => saving || setDraft({ subject, typed: next })}
        onSubmitEditing={() => save(onNext ?? onClose)}
      />
    </FormDialog>
  );
}
