import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { uploadText as text } from '../../constants/uploads';
import { formatBytes } from '../../lib/format';
import type { Lecture } from '../../lib/pairing';
import type { PickedFile } from '../../lib/pickFiles';
import { Icon, IconButton, Inline, Row, Stack, Text } from '../ui';

interface Props {
  lectures: Lecture<PickedFile>[];
  unpaired: PickedFile[];
  onRemove(files: PickedFile[]): void;
}

/** The picked files as they will be uploaded, beneath those that will not. */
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
          {subtitles.map(({ file }) => (
            <Inline key={file.uri} gap="xs">
              <Icon name="logo-closed-captioning" size={16} color="success" />
              <Text variant="small" color="success" numberOfLines={1} style={styles.name}>
                {file.name}
              </Text>
            </Inline>
          ))}
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ name: { flexShrink: 1 } });
