// Draws the app's icon, three lanes of cards, at every size that the stores and browsers ask for.
import { chromium } from '@playwright/test';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { findChromium } from './chromium.cjs';
import { ROOT } from './run.mjs';

const CARDS = `
  <rect x="16" y="19" width="42" height="17" rx="4" fill="#d4edda"/>
  <rect x="62" y="19" width="22" height="17" rx="4" fill="#fff9c4"/>
  <rect x="16" y="41.5" width="20" height="17" rx="4" fill="#d4edda"/>
  <rect x="40" y="41.5" width="44" height="17" rx="4" fill="#ffffff"/>
  <rect x="30" y="64" width="40" height="17" rx="4" fill="#fff9c4"/>
  <path d="M22 27.5l3.5 3.5 6.5-7" fill="none" stroke="#047857" stroke-width="2.6" stroke-linecap="round" stroke-linejoin="round"/>`;

/** `scale` keeps the cards inside the circle to which a launcher may cut the icon. */
const icon = ({ corner = 0, scale = 1 }) => `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
  <rect width="100" height="100" rx="${corner}" fill="#2e78b7"/>
  <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">${CARDS}
  </g>
</svg>
`;

const PICTURES = [
  ['assets/icon.png', 1024, {}],
  ['assets/adaptive-icon.png', 1024, { scale: 0.66 }],
  ['assets/splash.png', 512, { corner: 22, scale: 0.9 }],
  ['public/icons/apple-touch.png', 180, {}],
  ['public/icons/192.png', 192, { corner: 22 }],
  ['public/icons/512.png', 512, { corner: 22 }],
  ['public/icons/maskable.png', 512, { scale: 0.85 }],
];

writeFileSync(join(ROOT, 'public/icons/icon.svg'), icon({ corner: 22 }));
const browser = await chromium.launch({ executablePath: findChromium() });
for (const [path, width, shape] of PICTURES) {
  const page = await browser.newPage({ viewport: { width, height: width } });
  await page.setContent(`<body style="margin:0;line-height:0">${icon(shape)}</body>`);
  await page.screenshot({ path: join(ROOT, path), omitBackground: true });
}
await browser.close();
