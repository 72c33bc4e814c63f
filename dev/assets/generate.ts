// Writes the app icons and the lamp sound to client/assets/. Run it with `npm run build:assets`.
import { writeFile } from "node:fs/promises";
import { chromium } from "@playwright/test";
import { LAMP_SHAPE } from "../../client/src/constants/lamp-shape";
import { PALETTES } from "../../client/src/constants/tokens";
import { getChromiumLaunchOptions } from "../../test/browser/support/chromium";
import { synthesizeLampSound } from "./lamp-sound";

const OUTPUT_DIRECTORY = "client/assets";
const ICON_PIXELS = 1024;
const { lamp, night, onNight } = PALETTES.light;

const ICONS = [
  { fileName: "icon.png", margin: 14, background: night },
  // Android masks an adaptive icon to its central 61%.
  { fileName: "adaptive-icon.png", margin: 40, background: "transparent" },
];

function drawIcon({ margin, background }: (typeof ICONS)[number]): string {
  const side = 96 + 2 * margin;
  return `
    <body style="margin: 0; background: ${background}">
      <svg style="display: block" viewBox="${-margin} ${-margin} ${side} ${side}">
        <linearGradient id="beam" x2="0" y2="1">
          <stop stop-color="${lamp}" stop-opacity="0.6" />
          <stop offset="1" stop-color="${lamp}" stop-opacity="0" />
        </linearGradient>
        <path d="${LAMP_SHAPE.beam}" fill="url(#beam)" />
        <path d="${LAMP_SHAPE.stand}" fill="${onNight}" />
        <path d="${LAMP_SHAPE.chain}" fill="${onNight}" />
        <path d="${LAMP_SHAPE.shade}" fill="${lamp}" />
      </svg>
    </body>`;
}

await writeFile(`${OUTPUT_DIRECTORY}/lamp.wav`, synthesizeLampSound());

const browser = await chromium.launch(getChromiumLaunchOptions());
const page = await browser.newPage({ viewport: { width: ICON_PIXELS, height: ICON_PIXELS } });
for (const icon of ICONS) {
  await page.setContent(drawIcon(icon));
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${icon.fileName}`, omitBackground: true });
}
await browser.close();
