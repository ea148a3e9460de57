import type { Video } from '@vlm/contract/videos';
import type { ReactElement } from 'react';
import { commonText } from '../../constants/common';
import { videoText as text } from '../../constants/player';
import { Button, Notice } from '../ui';

/** Why a video failed, with its Retry. */
export function VideoFailure({ video, onRetry }: { video: Video; onRetry(): void }): ReactElement {
  const retry = (
    <Button
      compact
      kind="secondary"
      label={commonText.retry}
      accessibilityLabel={text.retry(video.title)}
      onPress={onRetry}
    />
  );
  return <Notice tone="danger" text={video.error ?? text.failed} action={retry} />;
}
