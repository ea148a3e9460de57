import type { ReactElement } from 'react';
import { uploadText as text } from '../constants/uploads';
import { formatBytes } from '../lib/format';
import type { Lecture } from '../lib/pairing';
import type { PickedFile } from '../lib/pickFiles';
import { Badge, IconButton, Inline, Row, Stack } from './ui';

interface Props {
  lectures: Lecture<PickedFile>[];
  unpaired: PickedFile[];
  onRemove(files: PickedFile[]): void;
}

/** The picked files as they will be uploaded. */
export function LecturePlan({ lectures, unpaired, onRemove }: Props): ReactElement {
  const remove = (file: PickedFile, ...others: PickedFile[]): ReactElement => (
    <IconButton
      icon="close"
      size={20}
      label={text.remove(file.name)}
      onPress={() => onRemove([file, ...others])}
    />
  );
  return (
    <Stack gap="sm">
      {lectures.map(({ video, subtitles }) => (
        <Row
          inset
          key={video.uri}
          icon="videocam-outline"
          title={video.name}
          subtitle={[formatBytes(video.size), ...(subtitles.length > 0 ? [] : [text.noSubtitles])].join(
            ' · ',
          )}
          actions={remove(video, ...subtitles.map(({ file }) => file))}
        >
          <Inline wrap gap="xs">
            {subtitles.map(({ file }) => (
              <Badge key={file.uri} tone="success" icon="text-outline" label={file.name} />
            ))}
          </Inline>
        </Row>
      ))}
      {unpaired.map((file) => (
        <Row
          inset
          key={file.uri}
          icon="warning-outline"
          tone="warning"
          title={file.name}
          subtitle={text.unpaired}
          actions={remove(file)}
        />
      ))}
    </Stack>
  );
}
