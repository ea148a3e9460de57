import { type ReactElement, useState } from 'react';
import { Platform, StyleSheet, type TextInputKeyPressEvent } from 'react-native';
import type { z } from 'zod';
import { messageOf } from '../../lib/errors';
import { sizes } from '../../lib/tokens';
import { IconButton, Input } from '../ui';

interface Props {
  label: string;
  sendLabel: string;
  /** The server's own rules for this text. */
  rules: z.ZodString;
  value: string;
  onChange(text: string): void;
  /** If it rejects, the text comes back with the reason. */
  onSend(text: string): Promise<void>;
  /** In a browser, Enter sends and Shift+Enter starts a new line. */
  enterSends?: boolean;
}

export function Composer(props: Props): ReactElement {
  const { label, sendLabel, rules, value, onChange, onSend, enterSends } = props;
  const [failure, setFailure] = useState<string>();
  const checked = rules.safeParse(value);
  const problem = value.trim() === '' ? undefined : checked.error?.issues[0]?.message;

  function send(): void {
    if (!checked.success) return;
    setFailure(undefined);
    onChange('');
    onSend(checked.data).catch((error: unknown) => {
      onChange(value);
      setFailure(messageOf(error));
    });
  }

  function onKeyPress(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing, keyCode } = event.nativeEvent as KeyboardEvent;
    // Enter also picks a word in an input method, which Safari marks only with this key code.
    if (key !== 'Enter' || shiftKey || isComposing || keyCode === 229) return;
    event.preventDefault();
    send();
  }

  return (
    <Input
      hideLabel
      multiline
      label={label}
      placeholder={label}
      value={value}
      error={problem ?? failure}
      onChangeText={onChange}
      {...(Platform.OS === 'web' && { numberOfLines: 1, onKeyPress: enterSends ? onKeyPress : undefined })}
      style={[styles.text, growsOnWeb]}
      trailing={
        <IconButton
          icon="send"
          size={20}
          color="primaryDeep"
          label={sendLabel}
          disabled={!checked.success}
          onPress={send}
          style={styles.send}
        />
      }
    />
  );
}

const growsOnWeb: object = Platform.OS === 'web' ? { fieldSizing: 'content' } : {};

const styles = StyleSheet.create({
  text: { minHeight: sizes.touch, maxHeight: 3 * sizes.touch, paddingVertical: 12, paddingEnd: 0 },
  send: { alignSelf: 'flex-end' },
});
