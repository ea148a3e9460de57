import type { DiskUsage } from '@vlm/contract/usage';
import type { ReactElement } from 'react';
import { storageText as text } from '../constants/storage';
import { Card, Notice, ProgressBar, Text } from './ui';

const NEARLY_FULL = 0.9;

export function DiskCard({ disk: { mediaOn, usedBytes, freeBytes } }: { disk: DiskUsage }): ReactElement {
  const total = usedBytes + freeBytes;
  const share = usedBytes / total;
  return (
    <Card title={text.disk}>
      <ProgressBar value={share} label={text.free(freeBytes)} detail={text.usedOf(usedBytes, total)} />
      {share >= NEARLY_FULL && <Notice tone="warning" text={text.nearlyFull} />}
      <Text variant="small" color="muted">
        {text.about[mediaOn]}
      </Text>
    </Card>
  );
}
