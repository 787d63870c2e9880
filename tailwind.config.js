const { spacing } = require("tailwindcss/defaultTheme");

const { palettes, radii } = require("./src/theme/tokens");

const mapEntries = (object, change) => Object.fromEntries(Object.entries(object).map(change));
const variables = (palette) => mapEntries(palette, ([role, colour]) => [`--${role}`, colour]);
const type = (size, line) => [`${size / 16}rem`, `${line / 16}rem`];

// A phone takes one family and finds missing glyphs, such as Greek, in the system font by itself.
const family = (name) => [name, "system-ui", "sans-serif"];

/** @type {import("tailwindcss").Config} */
module.exports = {
  content: { relative: true, files: ["./app/**/*.tsx", "./src/{components,theme}/**/*.{ts,tsx}"] },
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    colors: {
      transparent: "transparent",
      ...mapEntries(palettes.light, ([role]) => [role, `var(--${role})`]),
    },
    // Space in px and type in rem: a browser's text size then scales the app as a phone's does.
    spacing: mapEntries(spacing, ([step, size]) => [
      step,
      size.endsWith("rem") ? `${parseFloat(size) * 16}px` : size,
    ]),
    fontSize: {
      meta: type(13, 18),
      label: type(14, 19),
      base: type(16, 22),
      title: type(19, 26),
      figure: type(23, 30),
    },
    extend: {
      borderRadius: mapEntries(radii, ([name, radius]) => [name, `${radius}px`]),
      fontFamily: {
        plain: family("Tajawal_400Regular"),
        firm: family("Tajawal_500Medium"),
        strong: family("Tajawal_700Bold"),
      },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ":root": variables(palettes.light),
        "@media (prefers-color-scheme: dark)": { ":root": variables(palettes.dark) },
      }),
  ],
};
