import { useNavigation } from '@react-navigation/native';
import { limits } from '@vlm/contract/limits';
import { needleOf } from '@vlm/contract/search';
import { type SearchHit, subtitleRoutes } from '@vlm/contract/subtitles';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CueRow } from '../../components/subtitles/CueRow';
import { CueText } from '../../components/subtitles/CueText';
import { EmptyState, Icon, Inline, List, Notice, Text } from '../../components/ui';
import { subtitleText as text } from '../../constants/subtitles';
import { useRouteQuery } from '../../hooks/api';
import type { CourseSearch } from '../../hooks/courseSearch';
import { usePreferences } from '../../hooks/preferences';
import { languageName } from '../../lib/subtitles';
import { colors, space } from '../../lib/tokens';

interface Props extends Pick<CourseSearch, 'typed' | 'q'> {
  courseId: string;
}

function refusalOf(query: string): string | undefined {
  if (query.length > limits.searchMax) return text.tooLong;
  return needleOf(query) ? undefined : text.keepTyping;
}

/** What is said in a course's videos, in their own languages and in the one that the student reads. */
export function SearchResults({ courseId, typed, q }: Props): ReactElement {
  const navigation = useNavigation();
  const { lang } = usePreferences().subtitles;
  // Each text has a query of its own, so a slow reply cannot land on a newer one.
  const search = useRouteQuery(subtitleRoutes.search, {
    params: { id: courseId },
    query: { q, lang: lang ?? undefined },
    enabled: !refusalOf(q),
    topic: 'videos',
    keepPrevious: true,
    persist: false,
  });

  const refusal = refusalOf(typed.trim());
  if (refusal) return <EmptyState icon="search" title={refusal} />;

  // The last text's hits bridge the wait for a reply, but offline none is coming.
  const reply = search.isPlaceholderData && search.isPaused ? undefined : search.data;
  const hits = reply?.items;

  const renderHit = (hit: SearchHit, index: number): ReactElement => (
    <>
      {hit.videoId !== hits?.[index - 1]?.videoId && (
        <Inline style={[styles.video, index > 0 && styles.later]}>
          <Icon name="play-circle" color="primaryDeep" />
          <Text variant="strong" heading={2} numberOfLines={2} style={styles.title}>
            {hit.videoTitle}
          </Text>
        </Inline>
      )}
      <CueRow
        startMs={hit.startMs}
        onPress={() => navigation.navigate('Player', { videoId: hit.videoId, atMs: hit.startMs })}
        style={styles.hit}
      >
        <CueText text={hit.text} lang={hit.lang} matches={hit.matches} />
        {hit.origin === 'machine' && (
          <Text variant="caption" color="subtle">
            {text.machineIn(languageName(hit.lang))}
          </Text>
        )}
      </CueRow>
    </>
  );

  const summary = reply?.truncated ? (
    <Notice text={text.cut} />
  ) : (
    !!hits?.length && (
      <Text variant="small" color="muted" role="status">
        {text.hits(hits.length)}
      </Text>
    )
  );
  return (
    <List
      items={hits}
      query={search}
      header={summary}
      gap="xs"
      renderItem={renderHit}
      empty={{
        icon: 'search',
        title: text.noHits,
        message: lang ? text.noHitsIn(languageName(lang)) : text.noHitsHint,
      }}
    />
  );
}

const styles = StyleSheet.create({
  video: { paddingBottom: space.sm },
  later: { paddingTop: space.md },
  title: { flex: 1 },
  hit: {
    paddingHorizontal: space.ms,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
