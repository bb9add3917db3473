import colors from "@/theme/colors.json";

const TINTED_TOKENS = [
  "brand",
  "warning",
  "info",
  "danger",
  "pupil-1",
  "pupil-2",
  "pupil-3",
  "pupil-4",
];

const TEXT_PAIRS = [
  ...["canvas", "surface", "surface-muted"].flatMap((background) => [
    ["foreground", background],
    ["foreground-muted", background],
  ]),
  ["foreground", "surface-raised"],
  ...TINTED_TOKENS.flatMap((token) => [
    [token, `${token}-subtle`],
    [token, "surface"],
  ]),
  ["on-brand", "brand"],
];

function computeLuminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

test.each(["light", "dark"])("every %s text pair has a contrast of 4.5", (scheme) => {
  const failingPairs = TEXT_PAIRS.filter((pair) => {
    const luminances = pair.map((token) => computeLuminance(colors[token][scheme]) + 0.05);
    return Math.max(...luminances) / Math.min(...luminances) < 4.5;
  });

  expect(failingPairs).toEqual([]);
});
