// Draws the app icon and the splash mark from assets/mark.svg: npx tsx scripts/icons.mts
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { colour } from '../constants/tokens';
import { CHROMIUM } from '../e2e/support/browser';

const browser = await chromium.launch(CHROMIUM);
const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
const mark = readFileSync('assets/mark.svg', 'utf8');
await page.setContent(`<body style="margin:0;overflow:hidden;scale:.9">${mark}</body>`);
await page.screenshot({ path: 'assets/mark.png', omitBackground: true });
await page.setContent(
  `<html style="background:${colour.bar};overflow:hidden"><body style="margin:0;scale:1.3">${mark}</body></html>`,
);
await page.screenshot({ path: 'assets/icon.png' });
await browser.close();
