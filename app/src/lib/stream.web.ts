import type Hls from 'hls.js';
import { behindLink, type Source } from './playback';
import { playlistLoader } from './playlists.web';

export interface Stream {
  /** Call before the element seeks. */
  prepareSeek(): void;
  refetch(): boolean;
  close(): void;
}

interface Hooks {
  /** The video's newest signed link. */
  link(): string;
  onFault(): void;
}

export const loadHls = async (): Promise<typeof Hls> => (await import('hls.js')).default;

/** The wait for the first segment, after a start or a seek, that a better picture is worth. */
const FIRST_SEGMENT_SEC = 0.7;

/** The last measure of the connection in bits a second, so that the next video starts at a fitting quality. */
let bandwidth = 500_000;

function quickLevel({ levels, latestLevelDetails }: Hls, bitsPerSec: number): number {
  const segmentSec = latestLevelDetails?.averagetargetduration ?? 4;
  const isQuick = levels.map(
    (level) => (level.averageBitrate * segmentSec) / bitsPerSec <= FIRST_SEGMENT_SEC,
  );
  return Math.max(0, isQuick.lastIndexOf(true));
}

function openWithHls(Player: typeof Hls, element: HTMLVideoElement, source: Source, hooks: Hooks): Stream {
  const hls = new Player({
    startPosition: source.startMs / 1000,
    startFragPrefetch: true,
    pLoader: playlistLoader(Player),
    testBandwidth: false,
    abrEwmaDefaultEstimate: bandwidth,
    // Our segments need no conversion, so a worker would only delay the start.
    enableWorker: false,
    // A minute ahead, or up to two where that takes few bytes, as it does on a poor network.
    maxBufferLength: 60,
    maxBufferSize: 4_000_000,
    maxMaxBufferLength: 120,
    backBufferLength: 90,
    // Every request goes by the newest link, so a renewal does not interrupt playback.
    xhrSetup: (xhr, url) => xhr.open('GET', behindLink(url, hooks.link()), true),
  });
  let resumable = false;

  hls.on(Player.Events.MANIFEST_PARSED, () => (hls.startLevel = quickLevel(hls, bandwidth)));
  hls.on(Player.Events.FRAG_BUFFERED, () => (bandwidth = hls.bandwidthEstimate));
  hls.on(Player.Events.ERROR, (_event, { fatal, type, response }) => {
    // Left alone, hls.js would try the same refused link at every other quality.
    const refused = [401, 403, 404].includes(response?.code ?? 0);
    if (!fatal && !refused) return;
    resumable = type === Player.ErrorTypes.NETWORK_ERROR && element.readyState > 0;
    hls.stopLoad();
    hooks.onFault();
  });
  hls.loadSource(source.url);
  hls.attachMedia(element);

  return {
    prepareSeek() {
      if (hls.levels.length > 1) hls.nextAutoLevel = quickLevel(hls, hls.bandwidthEstimate);
    },
    refetch() {
      if (!resumable || element.error) return false;
      hls.startLoad(element.currentTime, true);
      return true;
    },
    close: () => hls.destroy(),
  };
}

function openNatively(element: HTMLVideoElement, { url, startMs }: Source): Stream {
  const start = (): void => void (element.currentTime = startMs / 1000);
  element.addEventListener('loadedmetadata', start, { once: true });
  element.src = url;
  return {
    prepareSeek: () => undefined,
    refetch: () => false,
    close() {
      element.removeEventListener('loadedmetadata', start);
      element.removeAttribute('src');
      element.load();
    },
  };
}

/** Feeds an HLS playlist to a video element: through hls.js, or by the browser itself on older iPhones. */
export const openStream = (
  Player: typeof Hls,
  element: HTMLVideoElement,
  source: Source,
  hooks: Hooks,
): Stream =>
  Player.isSupported() ? openWithHls(Player, element, source, hooks) : openNatively(element, source);
