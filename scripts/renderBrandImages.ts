// Draws the icon, adaptive icon, splash and notification images into assets/images/.
import { chromium } from '@playwright/test';

import { CHROMIUM_OPTIONS } from './chromium';
import { lightColors } from '../design-system/tokens/colors';
import { LOGO_PATH } from '../design-system/tokens/logo';

const { primaryStart, decorationStart, decorationEnd, onAccent } = lightColors;

const GRADIENT = `<linearGradient id="brand" x2="1" y2="1">
  <stop stop-color="${primaryStart}"/><stop offset=".45" stop-color="${decorationStart}"/>
  <stop offset="1" stop-color="${decorationEnd}"/></linearGradient>`;

function drawBackground(cornerRadius: number): string {
  return `<rect width="100" height="100" rx="${cornerRadius}" fill="url(#brand)"/>`;
}

function drawLogo(scale: number): string {
  const transform = `translate(50 50) scale(${scale}) translate(-50 -50)`;
  return `<path d="${LOGO_PATH}" fill="${onAccent}" fill-rule="evenodd" transform="${transform}"/>`;
}

const IMAGES = [
  { name: 'icon', size: 1024, content: drawBackground(0) + drawLogo(0.74) },
  { name: 'adaptive-icon-background', size: 432, content: drawBackground(0) },
  { name: 'adaptive-icon-foreground', size: 432, content: drawLogo(0.5) },
  { name: 'splash-icon', size: 512, content: drawBackground(24) + drawLogo(0.74) },
  { name: 'notification-icon', size: 96, content: drawLogo(1) },
];

async function renderImages() {
  const browser = await chromium.launch(CHROMIUM_OPTIONS);
  for (const { name, size, content } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<body style="margin:0"><svg viewBox="0 0 100 100" style="display:block">${GRADIENT}${content}</svg>`,
    );
    await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void renderImages();
