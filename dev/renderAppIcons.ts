import path from 'node:path';

import { COLORS, DIAGRAM_COLORS } from '../src/constants/theme';
import { createIndexes } from '../src/models/arithmetic';
import { launchChromium } from './harness/launchChromium';

const ASSET_DIRECTORY = path.resolve(__dirname, '../assets');
const SIZE = 1024;

const GRID = createIndexes(9)
  .map((index) => `M${index * 128} 0V${SIZE}M0 ${index * 128}H${SIZE}`)
  .join('');

const BACKGROUND = `
  <rect width="${SIZE}" height="${SIZE}" fill="${COLORS.light.diagramBackground}"/>
  <path d="${GRID}" stroke="${DIAGRAM_COLORS.grid}" stroke-width="6"/>`;

function drawDroplet(x: number): string {
  return `<path d="M${x} 706q42 54 42 82a42 42 0 0 1-84 0q0-28 42-82z" fill="${DIAGRAM_COLORS.gutter}"/>`;
}

/** The center-high gutter line with its two downspouts. */
const MARK = `
  <path d="M226 470V668M798 470V668" stroke="${DIAGRAM_COLORS.downspout}" stroke-width="68"/>
  <path d="M196 478L512 380L828 478" fill="none" stroke="${DIAGRAM_COLORS.gutter}" stroke-width="92" stroke-linecap="round" stroke-linejoin="round"/>
  <path d="M512 288L452 200H572Z" fill="${DIAGRAM_COLORS.highPoint}" stroke="${DIAGRAM_COLORS.highPoint}" stroke-width="16" stroke-linejoin="round"/>
  ${drawDroplet(226)}${drawDroplet(798)}`;

function scaleMark(scale: number): string {
  return `<g transform="translate(512 512) scale(${scale}) translate(-512 -512)">${MARK}</g>`;
}

/** The adaptive icon and the splash keep the mark inside the circle that Android crops them to. */
const IMAGES = {
  'icon.png': BACKGROUND + MARK,
  'adaptive-icon.png': scaleMark(0.62),
  'splash.png': scaleMark(0.8),
};

async function renderAppIcons(): Promise<void> {
  const browser = await launchChromium();
  const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
  for (const [fileName, content] of Object.entries(IMAGES)) {
    await page.setContent(
      `<body style="margin:0"><svg width="${SIZE}" height="${SIZE}" display="block">${content}</svg>`,
    );
    await page.screenshot({ path: path.join(ASSET_DIRECTORY, fileName), omitBackground: true });
  }
  await browser.close();
}

renderAppIcons();
