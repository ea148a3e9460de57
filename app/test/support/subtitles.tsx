import { randomUUID } from 'node:crypto';
import { act, screen } from '@testing-library/react-native';
import { describeLanguage } from '@vlm/contract/languages';
import { subtitleRoutes } from '@vlm/contract/subtitles';
import { translationRoutes } from '@vlm/contract/translations';
import { videoRoutes } from '@vlm/contract/videos';
import { useState } from 'react';
import { SubtitleOverlay, SubtitlePicker, Transcript } from '../../src/components/subtitles';
import { Button } from '../../src/components/ui';
import { useRouteQuery } from '../../src/hooks/api';
import { useCourse } from '../../src/hooks/courses';
import { useSubtitles } from '../../src/hooks/subtitles';
import { createPlaybackClock } from '../../src/lib/playbackClock';
import { aCourse, renderScreen, server } from './render';

/** One cue every two seconds, each a second and a half long. */
export const cuesOf = (...texts: string[]) =>
  texts.map((text, index) => ({ index, startMs: index * 2000, endMs: index * 2000 + 1500, text }));

export const aTrack = (lang: string, origin = 'person') => ({
  lang,
  ...describeLanguage(lang),
  origin,
  cueCount: 3,
  revision: randomUUID(),
});

export const aLecture = (courseId: string, tracks: object[], fields = {}) => ({
  id: randomUUID(),
  courseId,
  title: 'Cells',
  state: 'ready',
  sourceLang: 'en',
  tracks,
  ...fields,
});

/** What the overlay shows, without Android's direction marks. */
export const overlay = () =>
  screen.queryAllByTestId('subtitle').map(({ props }) =>
    props.children
      .flat()
      .join('')
      .replace(/[\u200e\u200f]/g, ''),
  );

function Parts({ video, clock, onRender }) {
  const subtitles = useSubtitles(video, useCourse(video.courseId).data, clock);
  const [picking, setPicking] = useState(false);
  onRender();
  return (
    <>
      <SubtitleOverlay {...{ subtitles, clock }} />
      <Button label="Subtitles" onPress={() => setPicking(true)} />
      <SubtitlePicker subtitles={subtitles} visible={picking} onClose={() => setPicking(false)} />
      <Transcript {...{ subtitles, clock }} onSeek={clock.seek} />
    </>
  );
}

/** The subtitle parts as the player composes them, on a clock that the test moves. */
export async function watch(cues: Record<string, object[]>, { course = aCourse(), ...options } = {}) {
  const clock = createPlaybackClock();
  const onRender = jest.fn();
  const video = aLecture(
    course.id,
    Object.keys(cues).map((lang) => aTrack(lang)),
  );
  server.on(videoRoutes.get, () => video);
  server.on(subtitleRoutes.cues, ({ query }) => ({ items: cues[query.lang] }));
  server.on(translationRoutes.languages, {
    items: Object.entries({ am: 'rough', ar: 'good', fr: 'good', de: 'good', es: 'good' }).map(
      ([code, quality]) => ({ code, quality, ...describeLanguage(code) }),
    ),
  });
  function Player() {
    const { data } = useRouteQuery(videoRoutes.get, { params: { id: video.id }, topic: 'videos' });
    return data && <Parts video={data} {...{ clock, onRender }} />;
  }
  const view = await renderScreen(Player, { course, ...options });
  await screen.findByRole('button', { name: 'Subtitles' });
  return {
    ...view,
    ...{ clock, video, course, onRender },
    playTo: (positionMs: number) => act(() => clock.report({ positionMs, rate: 0 })),
    /** Changes the video on the server, which tells the app. */
    change(fields: object) {
      Object.assign(video, fields);
      act(() => server.emit({ type: 'changed', courseId: course.id, topic: 'videos' }));
    },
  };
}
