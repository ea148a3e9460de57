import type { Picture } from './probe';

type Rgb = [number, number, number];
type Hdr = NonNullable<Picture['hdr']>;

const POINTS = 33;
/** The brightness of white paper or a slide in an HDR picture, in nits (ITU-R BT.2408). */
const WHITE_NITS = 203;
/** Light up to this share of white keeps its level. What is brighter is pressed into the rest. */
const KNEE = 0.6;

const map = ([r, g, b]: Rgb, change: (value: number) => number): Rgb => [change(r), change(g), change(b)];

/** From signal to nits, by ITU-R BT.2100; HLG as on a display of 1,000 nits. */
const nitsOf: Record<Hdr, (signal: Rgb) => Rgb> = {
  pq: (signal) =>
    map(signal, (value) => {
      const root = value ** (1 / 78.84375);
      return 10_000 * (Math.max(root - 0.8359375, 0) / (18.8515625 - 18.6875 * root)) ** (16384 / 2610);
    }),
  hlg(signal) {
    const scene = map(signal, (value) =>
      value <= 0.5 ? value ** 2 / 3 : (Math.exp((value - 0.55991073) / 0.17883277) + 0.28466892) / 12,
    );
    const luminance = 0.2627 * scene[0] + 0.678 * scene[1] + 0.0593 * scene[2];
    return map(scene, (value) => 1000 * luminance ** 0.2 * value);
  },
};

const toBt709 = ([r, g, b]: Rgb): Rgb => [
  1.6605 * r - 0.5876 * g - 0.0728 * b,
  -0.1246 * r + 1.1329 * g - 0.0083 * b,
  -0.0182 * r - 0.1006 * g + 1.1187 * b,
];

function toneMap(hdr: Hdr, signal: Rgb): Rgb {
  const light = map(toBt709(nitsOf[hdr](signal)), (nits) => Math.max(0, nits / WHITE_NITS));
  // One gain for all three channels keeps the hue.
  const peak = Math.max(...light);
  const over = (peak - KNEE) / (1 - KNEE);
  const gain = over > 0 ? (KNEE + ((1 - KNEE) * over) / (1 + over)) / peak : 1;
  return map(light, (value) => (value * gain) ** (1 / 2.4));
}

/** A `.cube` table from HDR to ordinary colour. Every build of ffmpeg has `lut3d`, whereas many lack `zscale`. */
export function toneMapTable(hdr: Hdr): string {
  const level = (position: number): number => (Math.floor(position) % POINTS) / (POINTS - 1);
  const rows = Array.from({ length: POINTS ** 3 }, (_, row) =>
    toneMap(hdr, [level(row), level(row / POINTS), level(row / POINTS ** 2)])
      .map((value) => value.toFixed(4))
      .join(' '),
  );
  return `LUT_3D_SIZE ${POINTS}\n${rows.join('\n')}\n`;
}
