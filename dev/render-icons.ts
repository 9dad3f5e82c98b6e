import { readFileSync } from 'node:fs';

import { PALETTES } from '@/theme/palette';

import { launchChromium } from './chromium';

const SIZE_PIXELS = 1024;
const BACKGROUND = `linear-gradient(160deg, ${PALETTES.dark.surfaceVariant}, ${PALETTES.dark.background})`;

// Android may crop an adaptive icon to a circle of 61% of its width.
const ICONS = [
  { name: 'icon', scale: 1, background: BACKGROUND, filter: 'none' },
  { name: 'adaptive-icon', scale: 0.68, background: 'none', filter: 'none' },
  { name: 'monochrome-icon', scale: 0.68, background: 'none', filter: 'brightness(0)' },
  { name: 'splash-icon', scale: 0.98, background: 'none', filter: 'none' },
];

async function renderIcons(): Promise<void> {
  const mark = readFileSync('assets/mark.svg', 'utf8');
  const browser = await launchChromium();
  const page = await browser.newPage({ viewport: { width: SIZE_PIXELS, height: SIZE_PIXELS } });

  for (const { name, scale, background, filter } of ICONS) {
    await page.setContent(`<style>
      body { margin: 0; background: ${background} }
      svg { display: block; scale: ${scale}; filter: ${filter} }
    </style>${mark}`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: background === 'none' });
  }
  await browser.close();
}

void renderIcons();
