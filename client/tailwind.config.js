const colors = require("./theme/colors.json");

const tokens = Object.keys(colors);

function buildColorVariables(scheme) {
  const toChannels = (hex) =>
    hex
      .match(/\w\w/g)
      .map((pair) => parseInt(pair, 16))
      .join(" ");
  return Object.fromEntries(
    tokens.map((token) => [`--color-${token}`, toChannels(colors[token][scheme])]),
  );
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ["./components/**/*.{ts,tsx}", "./theme/*.ts", "./dev/*.tsx"],
  // The default ("media") throws on the web dev server. The variables follow the system scheme.
  darkMode: "class",
  presets: [require("nativewind/preset")],
  theme: {
    extend: {
      colors: Object.fromEntries(
        tokens.map((token) => [token, `rgb(var(--color-${token}) / <alpha-value>)`]),
      ),
      // Each weight of a bundled font is its own family.
      fontFamily: {
        body: ["Figtree_400Regular"],
        strong: ["Figtree_600SemiBold"],
        heading: ["Figtree_700Bold"],
      },
      fontSize: {
        xs: ["12px", "16px"],
        sm: ["14px", "20px"],
        base: ["16px", "22px"],
        lg: ["18px", "24px"],
        "2xl": ["22px", "28px"],
        "3xl": ["28px", "34px"],
      },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ":root": buildColorVariables("light"),
        "@media (prefers-color-scheme: dark)": { ":root": buildColorVariables("dark") },
      }),
  ],
};
