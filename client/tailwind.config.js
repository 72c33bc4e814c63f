/* global __dirname */
const nativewindPreset = require("nativewind/preset");
const plugin = require("tailwindcss/plugin");
const { FONT_FAMILIES, PALETTES } = require("./src/constants/tokens");
const { parseHexColor } = require("./src/utils/color");

function toCssVariables(palette) {
  return Object.fromEntries(
    Object.entries(palette).map(([token, hex]) => [
      `--color-${token}`,
      parseHexColor(hex).join(" "),
    ])
  );
}

// The variables are declared on :root and not on a view, so that modals get them too.
const paletteVariables = plugin(({ addBase }) =>
  addBase({
    ":root": toCssVariables(PALETTES.light),
    "@media (prefers-color-scheme: dark)": { ":root": toCssVariables(PALETTES.dark) },
  })
);

const tokenColors = Object.fromEntries(
  Object.keys(PALETTES.light).map((token) => [token, `rgb(var(--color-${token}) / <alpha-value>)`])
);

module.exports = {
  content: [`${__dirname}/{app,src}/**/*.{ts,tsx}`],
  presets: [nativewindPreset],
  // Each weight is its own font family, and React Native views need no CSS reset.
  corePlugins: { fontWeight: false, preflight: false },
  theme: { colors: { transparent: "transparent", ...tokenColors }, fontFamily: FONT_FAMILIES },
  plugins: [paletteVariables],
};
