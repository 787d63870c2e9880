// Draws the icons and splash pictures in assets/. Run it with `npx tsx dev/drawIcons.ts`.
import { chromium } from "@playwright/test";

import { palettes } from "@/theme/tokens";

import { chromiumOptions } from "./chromium";

const SIDE = 1024;
const { light, dark } = palettes;

/** A notebook with a burrow dug into its cover, and a paw print in the burrow's mouth. */
function mark(cover: string, accent: string, scale: number): string {
  return `
    <mask id="cuts" maskUnits="userSpaceOnUse" x="-300" y="-350" width="600" height="700">
      <rect x="-300" y="-350" width="600" height="700" fill="white" />
      <path d="M-178 -350 V350" stroke="black" stroke-width="20" />
      <path d="M-94 -204 H174 M-94 -132 H84" stroke="black" stroke-width="32" stroke-linecap="round" />
      <path d="M-110 350 V110 a150 150 0 0 1 300 0 V350 Z" fill="black" />
    </mask>
    <g transform="scale(${scale})">
      <g mask="url(#cuts)">
        <path d="M-178 -310 H186 a64 64 0 0 1 64 64 V280 a30 30 0 0 1 -30 30 H-178 Z" fill="${cover}" />
        <path d="M-178 -310 H-200 a50 50 0 0 0 -50 50 V260 a50 50 0 0 0 50 50 H-178 Z" fill="${accent}" />
      </g>
      <g transform="translate(40 172)" fill="${accent}">
        <ellipse cx="-32" cy="-62" rx="24" ry="33" />
        <ellipse cx="32" cy="-62" rx="24" ry="33" />
        <ellipse rx="22" ry="30" transform="translate(-82 -8) rotate(-22)" />
        <ellipse rx="22" ry="30" transform="translate(82 -8) rotate(22)" />
        <path d="M0 -8 C30 -8 36 20 54 38 C76 62 58 92 32 88 Q0 78 -32 88
                 C-58 92 -76 62 -54 38 C-36 20 -30 -8 0 -8 Z" />
      </g>
    </g>`;
}

const ground = `<rect x="-50%" y="-50%" width="100%" height="100%" fill="${light.action}" />`;

/** Android may crop an adaptive icon to a circle 61% as wide as the picture. */
const ADAPTIVE_SCALE = 0.68;

const PICTURES = {
  icon: ground + mark(light.surface, dark.accent, 1.06),
  "adaptive-icon": mark(light.surface, dark.accent, ADAPTIVE_SCALE),
  "monochrome-icon": mark(light.surface, light.surface, ADAPTIVE_SCALE),
  splash: mark(light.action, light.accent, 1.2),
  "splash-dark": mark(dark.heading, dark.accent, 1.2),
};

async function drawAll(): Promise<void> {
  const browser = await chromium.launch(chromiumOptions);
  const page = await browser.newPage({ viewport: { width: SIDE, height: SIDE } });
  const viewBox = `${-SIDE / 2} ${-SIDE / 2} ${SIDE} ${SIDE}`;
  for (const [name, picture] of Object.entries(PICTURES)) {
    await page.setContent(
      `<svg viewBox="${viewBox}" style="position:fixed;inset:0">${picture}</svg>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void drawAll();
