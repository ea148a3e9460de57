import { useNavigation } from '@react-navigation/native';
import { type Video, videoRoutes } from '@vlm/contract/videos';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { preparePlayer } from '../components/player/VideoSurface';
import { Button, Column, List, Menu, SearchBox } from '../components/ui';
import { ContinueCard } from '../components/videos/ContinueCard';
import { VideoRow } from '../components/videos/VideoRow';
import { videoText as text } from '../constants/player';
import { subtitleText } from '../constants/subtitles';
import { useRouteMutation } from '../hooks/api';
import { useCourse } from '../hooks/courses';
import { useVideos } from '../hooks/videos';
import { confirm } from '../lib/feedback';
import { space } from '../lib/tokens';
import type { TabProps } from '../navigation/routes';
import { SearchResults } from './parts/SearchResults';
import { VideoDialog } from './parts/VideoDialog';

const refresh = [videoRoutes.list];

function VideoList({ courseId, teaches }: TabProps & { teaches: boolean }): ReactElement {
  const navigation = useNavigation();
  const videos = useVideos(courseId);
  const update = useRouteMutation(videoRoutes.update, { refresh });
  const remove = useRouteMutation(videoRoutes.remove, { refresh });
  const retry = useRouteMutation(videoRoutes.retry, { refresh });
  const [editing, setEditing] = useState<{ video: Video; index: number }>();
  const resume = videos.data?.pages[0]?.resume;
  const count = videos.items?.length ?? 0;
  useEffect(() => (count > 0 ? preparePlayer() : undefined), [count]);

  const open = ({ id }: Video): void => navigation.navigate('Player', { videoId: id });
  const openSubtitles = ({ id }: Video): void => navigation.navigate('Subtitles', { videoId: id });

  function menuOf(video: Video, index: number): ReactElement {
    const params = { id: video.id };
    const move = (by: number) => (): void => update.mutate({ params, body: { position: index + by } });
    async function askToDelete(): Promise<void> {
      if (await confirm(text.confirmDelete(video.title))) remove.mutate({ params });
    }
    return (
      <Menu
        key={video.id}
        label={text.actions(video.title)}
        title={video.title}
        items={[
          { icon: 'pencil-outline', label: text.rename, onPress: () => setEditing({ video, index }) },
          { icon: 'document-text-outline', label: text.subtitles, onPress: () => openSubtitles(video) },
          index > 0 && { icon: 'arrow-up', label: text.moveUp, onPress: move(-1) },
          index < count - 1 && { icon: 'arrow-down', label: text.moveDown, onPress: move(1) },
          { icon: 'trash-outline', label: text.delete, danger: true, onPress: askToDelete },
        ]}
      />
    );
  }

  return (
    <>
      <List
        query={videos}
        items={videos.items}
        header={resume && <ContinueCard video={resume} onPress={() => open(resume)} />}
        empty={{
          icon: 'film-outline',
          title: text.empty,
          message: teaches ? text.emptyHintTeaching : text.emptyHint,
        }}
        renderItem={(video, index) => (
          <VideoRow
            video={video}
            menu={teaches && menuOf(video, index)}
            onOpen={() => open(video)}
            onRetry={() =>
              video.errorSource === 'subtitles'
                ? openSubtitles(video)
                : retry.mutate({ params: { id: video.id } })
            }
          />
        )}
      />
      {editing && <VideoDialog {...editing} onClose={() => setEditing(undefined)} />}
    </>
  );
}

export function VideosScreen({ courseId }: TabProps): ReactElement {
  const navigation = useNavigation();
  const teaches = useCourse(courseId).data?.myRole === 'instructor';
  const [typed, setTyped] = useState('');
  return (
    <View style={styles.fill}>
      <Column style={styles.bar}>
        <View style={styles.fill}>
          <SearchBox label={subtitleText.searchCourse} value={typed} onChangeText={setTyped} />
        </View>
        {teaches && (
          <Button
            compact
            icon="cloud-upload-outline"
            label={text.upload}
            onPress={() => navigation.navigate('Upload', { courseId })}
          />
        )}
      </Column>
      {typed.trim() ? (
        <SearchResults courseId={courseId} typed={typed} />
      ) : (
        <VideoList courseId={courseId} teaches={teaches} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingTop: space.md },
});
