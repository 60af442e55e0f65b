// Draws the app icon, its Android foreground and the splash image from assets/mark.svg.
import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { launchOptions } from './browser';

const SIZE = 1024;
const BLUE = 'background: #2563EB';
const IMAGES = [
  { name: 'icon', style: BLUE, padding: 6 },
  // Android crops the outer third of an adaptive icon.
  { name: 'icon-foreground', style: '', padding: 20 },
  { name: 'splash', style: `${BLUE}; border-radius: 22%`, padding: 6 },
];

async function main(): Promise<void> {
  const mark = readFileSync('assets/mark.svg', 'utf8');
  const browser = await chromium.launch(launchOptions());
  const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
  for (const { name, style, padding } of IMAGES) {
    await page.setContent(
      `<div style="position: fixed; inset: 0; padding: ${padding}%; ${style}">${mark}</div>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void main();
