import { addReadyVideo } from '../server/test/support/videos';
import { playheadOf, setPlaying } from './support/subtitles';
import { expect, test } from './support/test';

for (const [name, refused] of [
  ['starts from the playlists that came beside its details', false],
  ['asks for its playlists one by one when they did not come', true],
] as const) {
  test(`a lecture ${name}`, async ({ room, open }) => {
    await addReadyVideo(room.instructor, room.course.id, { seconds: 20, title: 'Cells' });
    const page = await open(room.student, `courses/${room.course.id}/videos`);
    const asked: string[] = [];
    page.on('request', (request) => asked.push(request.url()));
    if (refused) await page.route('**/playlists', (route) => route.fulfill({ status: 500 }));
    await page.getByRole('button', { name: /^Cells/ }).click();
    await setPlaying(page, true);
    await expect.poll(() => playheadOf(page)).toBeGreaterThan(0.5);
    expect(asked.some((url) => url.endsWith('master.m3u8'))).toBe(refused);
  });
}
