import type { IssuedCode } from '@vlm/contract/members';
import { setStringAsync } from 'expo-clipboard';
import { type ReactElement, useState } from 'react';
import { memberText as text } from '../../constants/members';
import { Button, Input, Notice } from '../ui';

export function InviteLink({ issued }: { issued: IssuedCode }): ReactElement {
  const [copied, setCopied] = useState(false);
  return (
    <>
      <Notice
        tone={issued.mailed ? 'success' : 'info'}
        text={issued.mailed ? text.mailed(issued.user.email) : text.notMailed}
      />
      <Input label={text.link} value={issued.link} hint={text.code(issued.code)} selectTextOnFocus readOnly />
      <Button
        icon={copied ? 'checkmark' : 'copy-outline'}
        label={copied ? text.copied : text.copyLink}
        onPress={() => setStringAsync(issued.link).then(setCopied)}
      />
    </>
  );
}
