import { readSync } from 'node:fs';
import { open } from 'node:fs/promises';
import { setImmediate } from 'node:timers/promises';

/** One `moof` box with its `mdat`. Times are in seconds. */
export interface Fragment {
  offset: number;
  /** When its first sample is shown. */
  start: number;
  end: number;
  samples: number;
  longestSample: number;
  /** No sample is shown before the first, so it needs nothing from the fragment before. */
  closed: boolean;
}

/** A fragmented MP4 file of one track. */
export interface FragmentedFile {
  sizeBytes: number;
  /** As RFC 6381 spells it. */
  codec: string;
  fragments: Fragment[];
}

const HEADER_BYTES = 16;
const MAX_BUSY_MS = 5;

/** The content of the box at this path, or undefined. */
function findBox(bytes: Buffer, ...[type, ...inner]: string[]): Buffer | undefined {
  for (let at = 0; at + 8 <= bytes.length; at += Math.max(8, bytes.readUInt32BE(at))) {
    if (bytes.toString('latin1', at + 4, at + 8) !== type) continue;
    const content = bytes.subarray(at + 8, at + bytes.readUInt32BE(at));
    return inner.length > 0 ? findBox(content, ...inner) : content;
  }
  return undefined;
}

/** ISO 14496-12, 8.8: the flags of `tfhd` and `trun` say which fields are present. */
function readFragment(moof: Buffer, offset: number, timescale: number): Fragment | undefined {
  const [tfhd, tfdt, trun] = ['tfhd', 'tfdt', 'trun'].map((type) => findBox(moof, 'moof', 'traf', type));
  if (!tfhd || !tfdt || !trun) return undefined;
  const bytesOf = (box: Buffer, ...flags: number[]): number =>
    4 * flags.filter((flag) => box.readUInt32BE(0) & flag).length;
  const usual = bytesOf(tfhd, 0x8) && tfhd.readUInt32BE(8 + 2 * bytesOf(tfhd, 0x1) + bytesOf(tfhd, 0x2));
  const [timed, reordered] = [bytesOf(trun, 0x100), bytesOf(trun, 0x800)];
  const stride = bytesOf(trun, 0x100, 0x200, 0x400, 0x800);
  const samples = trun.readUInt32BE(4);
  let decoded = tfdt[0] === 1 ? Number(tfdt.readBigInt64BE(4)) : tfdt.readUInt32BE(4);
  let [start, earliest, latest, duration, longest] = [decoded, Infinity, 0, 0, 0];
  for (let sample = 0, at = 8 + bytesOf(trun, 0x1, 0x4); sample < samples; sample++, at += stride) {
    duration = timed ? trun.readUInt32BE(at) : usual;
    const shown = decoded + (reordered && trun.readInt32BE(at + stride - 4));
    if (sample === 0) start = shown;
    earliest = Math.min(earliest, shown);
    latest = Math.max(latest, shown);
    longest = Math.max(longest, duration);
    decoded += duration;
  }
  return {
    offset,
    start: start / timescale,
    // Durations go with the order of decoding, so the last one belongs to whichever sample is shown last.
    end: (latest + duration) / timescale,
    samples,
    longestSample: longest / timescale,
    closed: earliest >= start,
  };
}

/** Reads the boxes that describe a file which ffmpeg wrote, and skips its samples. */
export async function readFragments(path: string): Promise<FragmentedFile> {
  const file = await open(path);
  try {
    const { size: sizeBytes } = await file.stat();
    // Just written, so in memory: thousands of trips to the thread pool would take far longer than the reads.
    function read(offset: number, length: number): Buffer {
      const bytes = Buffer.alloc(length);
      readSync(file.fd, bytes, 0, length, offset);
      return bytes;
    }

    const result: FragmentedFile = { sizeBytes, codec: 'mp4a.40.2', fragments: [] };
    let timescale = 1;
    let restedAt = performance.now();
    for (let offset = 0, size; offset < sizeBytes; offset += size) {
      if (performance.now() > restedAt + MAX_BUSY_MS)
        restedAt = await setImmediate().then(() => performance.now());
      const header = read(offset, HEADER_BYTES);
      size = header.readUInt32BE(0) === 1 ? Number(header.readBigUInt64BE(8)) : header.readUInt32BE(0);
      if (size < 8 || offset + size > sizeBytes) throw new Error(`${path} was not written to its end`);
      const type = header.toString('latin1', 4, 8);
      if (type === 'moov') {
        const moov = read(offset, size);
        const mdhd = findBox(moov, 'moov', 'trak', 'mdia', 'mdhd');
        timescale = mdhd?.readUInt32BE(mdhd[0] === 1 ? 20 : 12) ?? 1;
        const avcC = moov.indexOf('avcC');
        if (avcC >= 0) result.codec = `avc1.${moov.toString('hex', avcC + 5, avcC + 8)}`;
      } else if (type === 'moof') {
        const fragment = readFragment(read(offset, size), offset, timescale);
        if (fragment) result.fragments.push(fragment);
      }
    }
    return result;
  } finally {
    await file.close();
  }
}
