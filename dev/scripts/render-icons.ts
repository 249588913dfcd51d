import { readFile } from 'node:fs/promises';

import { chromium } from '@playwright/test';

import { getLaunchOptions } from './chromium';

const NO_BACKGROUND = '#background { display: none }';
const WHITE_MOTIF = '#bolt { color: white }';
/** Android masks an adaptive icon down to about two thirds of its canvas. */
const ADAPTIVE_SCALE = '#motif { scale: 0.66 }';

const VARIANTS = [
  { name: 'icon', size: 1024, rules: [] },
  { name: 'adaptive-background', size: 512, rules: ['#motif { display: none }'] },
  { name: 'adaptive-foreground', size: 512, rules: [NO_BACKGROUND, ADAPTIVE_SCALE] },
  { name: 'adaptive-monochrome', size: 512, rules: [NO_BACKGROUND, ADAPTIVE_SCALE, WHITE_MOTIF] },
  {
    name: 'notification-icon',
    size: 96,
    rules: [NO_BACKGROUND, WHITE_MOTIF, '#motif { scale: 1.35 }'],
  },
  { name: 'splash-icon', size: 640, rules: ['#background { rx: 512px }'] },
];

async function renderIcons(): Promise<void> {
  const svg = await readFile('assets/icon.svg', 'utf8');
  const browser = await chromium.launch(getLaunchOptions());
  for (const { name, size, rules } of VARIANTS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    const css = [
      'body { margin: 0 } svg { display: block } #motif { transform-origin: center }',
      ...rules,
    ];
    await page.setContent(`<style>${css.join(' ')}</style>${svg}`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: rules.length > 0 });
  }
  await browser.close();
}

void renderIcons();
