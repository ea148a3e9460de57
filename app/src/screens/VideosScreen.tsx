import { useNavigation } from '@react-navigation/native';
import type { Video } from '@vlm/contract/videos';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { preparePlayer } from '../components/player/VideoSurface';
import { Button, Column, IconButton, List, Menu, SearchBox, useRoom } from '../components/ui';
import { ContinueCard } from '../components/videos/ContinueCard';
import { VideoRow } from '../components/videos/VideoRow';
import { videoText as text } from '../constants/player';
import { subtitleText } from '../constants/subtitles';
import { useCourse } from '../hooks/courses';
import { useCourseSearch } from '../hooks/courseSearch';
import { useVideoActions } from '../hooks/videoActions';
import { useVideos } from '../hooks/videos';
import { space } from '../lib/tokens';
import type { TabProps } from '../navigation/routes';
import { SearchResults } from './parts/SearchResults';
import { VideoDialog } from './parts/VideoDialog';

function VideoList({ courseId, teaches }: TabProps & { teaches: boolean }): ReactElement {
  const videos = useVideos(courseId);
  const { open, openSubtitles, retry, move, askToDelete } = useVideoActions();
  const [editing, setEditing] = useState<{ video: Video; index: number }>();
  const resume = videos.data?.pages[0]?.resume;
  const count = videos.items?.length ?? 0;
  useEffect(() => (count > 0 ? preparePlayer() : undefined), [count]);

  function menuOf(video: Video, index: number): ReactElement {
    return (
      <Menu
        key={video.id}
        label={text.actions(video.title)}
        title={video.title}
        items={[
          { icon: 'pencil-outline', label: text.rename, onPress: () => setEditing({ video, index }) },
          { icon: 'document-text-outline', label: text.subtitles, onPress: () => openSubtitles(video) },
          index > 0 && { icon: 'arrow-up', label: text.moveUp, onPress: () => move(video, index - 1) },
          index < count - 1 && {
            icon: 'arrow-down',
            label: text.moveDown,
            onPress: () => move(video, index + 1),
          },
          { icon: 'trash-outline', label: text.delete, danger: true, onPress: () => askToDelete(video) },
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
            onRetry={() => retry(video)}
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
  const { narrow } = useRoom();
  const upload = (): void => navigation.navigate('Upload', { courseId });
  const { typed, setTyped, q } = useCourseSearch();
  return (
    <View style={styles.fill}>
      <Column style={styles.bar}>
        <View style={styles.fill}>
          <SearchBox
            label={subtitleText.searchCourse}
            placeholder={teaches ? subtitleText.searchCourseShort : undefined}
            value={typed}
            onChangeText={setTyped}
          />
        </View>
        {teaches && narrow && (
          <IconButton icon="cloud-upload-outline" color="primaryDeep" label={text.upload} onPress={upload} />
        )}
        {teaches && !narrow && (
          <Button compact icon="cloud-upload-outline" label={text.upload} onPress={upload} />
        )}
      </Column>
      {typed.trim() ? (
        <SearchResults courseId={courseId} typed={typed} q={q} />
      ) : (
        <VideoList courseId={courseId} teaches={teaches} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
});
