// Draws the sample lecture's slides in Chromium, and saves them as pictures, so that a server needs no font to make it.
// Run it after changing a slide: npx tsx scripts/demo-slides.ts
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { createFfmpeg } from '../server/src/adapters/ffmpeg';
import { findChromium, root } from './programs';

const [ink, soft, leaf, deep, sun, water, air, sugar] =
  '#f4fbf6 #a9cdbb #58c77d #1f7a4d #ffd166 #6cc5f0 #cdd7e0 #ff9f80'.split(' ') as [string, ...string[]];

const times = (count: number, draw: (index: number) => string): string =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

const label = (x: number, y: number, words: string, fill = ink, size = 22): string =>
  `<text x="${x}" y="${y}" fill="${fill}" font-size="${size}" font-weight="700" text-anchor="middle">${words}</text>`;

const disc = (x: number, y: number, words: string, fill?: string, radius = 40): string =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>${label(x, y + 8, words, '#0b2a20')}`;

const line = (path: string, stroke?: string, width = 5, more = ''): string =>
  `<path d="${path}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round" ${more}/>`;

const arrow = (path: string, stroke?: string): string => line(path, stroke, 5, 'marker-end="url(#tip)"');

const sunAt = (x: number, y: number, scale = 1): string =>
  `<g transform="translate(${x} ${y}) scale(${scale})"><circle r="42" fill="${sun}"/>` +
  `${times(12, (ray) => line('M0 -56v-16', sun, 6, `transform="rotate(${ray * 30})"`))}</g>`;

const blade = `<g transform="translate(150 430) rotate(42)">
  <path d="M0 0C-170-90-130-300 0-420C130-300 170-90 0 0Z" fill="${leaf}"/>
  <path d="M0 0C170-90 130-300 0-420Z" fill="#3fae68"/>${line('M0 45V-380', deep, 8)}
  ${times(5, (vein) => line(`M${-88 + vein * vein * 3} ${-115 - vein * 52}L0 ${-50 - vein * 60}L${88 - vein * vein * 3} ${-115 - vein * 52}`, deep, 4))}</g>`;

const stack = (x: number, y: number, height: number): string =>
  times(
    height,
    (row) => `<rect x="${x}" y="${y + row * 21}" width="74" height="17" rx="8.5" fill="${leaf}"/>`,
  );

const axes = (across: string): string => line('M40 70V400H530', soft, 3) + label(285, 470, across, soft);

const slides: [title: string, points: string[], figure: string][] = [
  [
    'Photosynthesis',
    ['How a leaf turns light, water<br>and air into sugar'],
    sunAt(110, 100) +
      blade +
      arrow('M170 150l45 42', sun) +
      disc(470, 400, 'O₂', water) +
      disc(70, 300, 'CO₂', air),
  ],
  [
    'What goes in,<br>what comes out',
    ['Six molecules of carbon dioxide', 'Six molecules of water', 'One of glucose, and six of oxygen'],
    sunAt(275, 130, 0.8) +
      disc(90, 180, '6 CO₂', air, 66) +
      disc(90, 350, '6 H₂O', water, 66) +
      arrow('M185 265H360', sun) +
      disc(465, 180, 'C₆H₁₂O₆', sugar, 66) +
      disc(465, 350, '6 O₂', leaf, 66) +
      label(90, 276, '+', ink, 34) +
      label(465, 276, '+', ink, 34),
  ],
  [
    'Inside the<br>chloroplast',
    ['Two membranes enclose it', 'Thylakoids are stacked into grana', 'The stroma is the fluid around them'],
    `<ellipse cx="280" cy="260" rx="268" ry="170" fill="${deep}"/>` +
      `<ellipse cx="280" cy="260" rx="250" ry="152" fill="#14543a" stroke="${leaf}" stroke-width="3"/>` +
      line('M130 262L230 205L330 290L430 250', deep, 9) +
      stack(75, 215, 5) +
      stack(185, 155, 6) +
      stack(290, 240, 6) +
      stack(400, 195, 5) +
      line('M222 145V62', ink, 2) +
      label(222, 48, 'Granum') +
      line('M200 345V452', ink, 2) +
      label(200, 480, 'Stroma') +
      line('M440 186V92', ink, 2) +
      label(440, 78, 'Thylakoid'),
  ],
  [
    'Why leaves<br>are green',
    ['Chlorophyll absorbs blue and red', 'Much of the green is reflected', 'Carotenoids widen the range'],
    `<path d="M42 300C80 270 90 90 120 90S150 370 210 380S380 380 415 340S445 160 470 160S495 398 528 398H42Z"
      fill="url(#spectrum)"/>` +
      axes('Wavelength of light') +
      label(120, 72, '430 nm') +
      label(470, 142, '662 nm'),
  ],
  [
    'The light<br>reactions',
    [
      'Light lifts electrons out of chlorophyll',
      'Water is split, and oxygen leaves',
      'ATP and NADPH carry the energy',
    ],
    times(
      56,
      (head) => `<circle cx="${10 + (head >> 1) * 20}" cy="${235 + (head % 2) * 70}" r="8" fill="${deep}"/>`,
    ) +
      sunAt(190, 80, 0.7) +
      arrow('M150 135l-35 55', sun) +
      arrow('M230 135l35 55', sun) +
      disc(95, 270, 'PS II', leaf, 58) +
      disc(285, 270, 'PS I', leaf, 58) +
      disc(465, 270, 'ATP', sugar, 58) +
      arrow('M162 270h50', ink) +
      label(188, 256, 'e⁻') +
      disc(50, 430, 'H₂O', water) +
      disc(190, 430, 'O₂', air) +
      arrow('M70 385Q115 310 160 378', water) +
      arrow('M325 215l45-55', ink) +
      disc(415, 110, 'NADPH', sugar, 52) +
      arrow('M465 410v-66', soft) +
      label(465, 445, 'H⁺', soft),
  ],
  [
    'The Calvin<br>cycle',
    ['Rubisco fixes carbon dioxide', 'ATP and NADPH reduce it to G3P', 'The rest regenerates RuBP'],
    times(
      3,
      (turn) =>
        `<g transform="rotate(${turn * 120} 280 280)">${arrow('M345 134A160 160 0 0 1 440 285', leaf)}</g>`,
    ) +
      disc(280, 120, '3-PGA', leaf, 54) +
      disc(419, 360, 'G3P', sugar, 54) +
      disc(141, 360, 'RuBP', water, 54) +
      disc(60, 100, 'CO₂', air) +
      arrow('M90 138l36 46', air) +
      label(280, 280, '9 ATP', sun, 28) +
      label(280, 316, '6 NADPH', sun, 28),
  ],
  [
    'What limits<br>the rate',
    ['In dim light, the light itself', 'In bright light, carbon dioxide', 'In heat or cold, the enzymes'],
    axes('Light intensity') +
      line('M44 396C160 150 220 130 520 125', leaf, 7) +
      line('M44 396C110 280 180 268 520 265', water, 7) +
      label(440, 105, 'More CO₂', leaf) +
      label(440, 245, 'Less CO₂', water),
  ],
  [
    'Three things<br>to remember',
    ['The oxygen comes from water', 'The carbon comes from the air', 'The energy comes from the sun'],
    blade + sunAt(110, 100),
  ],
];

function font(weight: number, name: string): string {
  const path = join(
    root,
    `node_modules/@expo-google-fonts/inter/${weight}${name}/Inter_${weight}${name}.ttf`,
  );
  return `@font-face{font-family:Inter;font-weight:${weight};src:url(data:font/ttf;base64,${readFileSync(path, 'base64')})}`;
}

const hues = ['#7b61ff', '#3f9bff', '#3ed598', '#ffe15a', '#ff9345', '#ff4d5e'];

// The foot of each slide stays clear for the subtitles.
const pageOf = ([title, points, figure]: (typeof slides)[number]): string => `<meta charset="utf-8"><style>
  ${font(400, 'Regular')}${font(700, 'Bold')}
  body{margin:0;height:720px;background:#0b2a20;color:${ink};font-family:Inter}
  main{position:absolute;left:72px;top:60px;width:570px;height:500px;display:grid;align-content:center}
  small{color:${leaf};font-size:20px;font-weight:700;letter-spacing:.12em}
  h1{margin:16px 0 24px;font-size:${points.length > 1 ? 60 : 74}px;line-height:1.08;letter-spacing:-.03em}
  p{margin:9px 0;padding-left:18px;border-left:4px solid ${deep};color:${soft};font-size:28px}
  svg{position:absolute;left:668px;top:56px;overflow:visible}</style>
  <main><small>PLANT BIOLOGY · LECTURE 1</small><h1>${title}</h1>${points.map((point) => `<p>${point}</p>`).join('')}</main>
  <svg width="560" height="500"><marker id="tip" orient="auto" refX="2" refY="2" overflow="visible">
  <path d="M0 0L4 2L0 4Z" fill="context-stroke"/></marker><linearGradient id="spectrum">
  ${hues.map((hue, stop) => `<stop offset="${stop / 5}" stop-color="${hue}"/>`).join('')}</linearGradient>${figure}</svg>`;

const ffmpeg = createFfmpeg({ FFMPEG_PATH: 'ffmpeg' });
const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage({ viewport: { width: 1280, height: 720 } });
for (const [number, slide] of slides.entries()) {
  await page.setContent(pageOf(slide));
  await page.evaluate('document.fonts.ready');
  const path = join(root, '.cache/slide.png');
  await page.screenshot({ path });
  const webp = join(root, `server/src/commands/demo/assets/slide-${number}.webp`);
  await ffmpeg.run(['-i', path, '-pix_fmt', 'yuv420p', '-c', 'libwebp', '-quality', '85', webp]);
}
await browser.close();
