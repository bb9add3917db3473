// Rasterises artwork/ into the app's assets, the server's logo and the development seed's images.
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { basename, dirname } from "node:path";
import { fileURLToPath } from "node:url";

import { Resvg } from "@resvg/resvg-js";

const BRAND_COLOR = "#0F6B57";
const PRODUCT_BACKGROUND = "#ECEBE5";
const SEED_DIRECTORY = "server/dev/seed/images";
const APP_PRODUCT_ILLUSTRATIONS = ["backpack", "notebook", "pencils", "polo", "supply-pack"];
const YEAR_GROUPS = [
  ...[1, 2, 3, 4, 5, 6].map((year) => `Primary ${year}`),
  ...[1, 2, 3, 4].map((year) => `ESO ${year}`),
];

const fontFiles = ["600SemiBold", "700Bold"].map((weight) =>
  fileURLToPath(import.meta.resolve(`@expo-google-fonts/figtree/${weight}/Figtree_${weight}.ttf`)),
);

function renderPng(svg, outputPath, width, background) {
  const font = { fontFiles, loadSystemFonts: false };
  const image = new Resvg(svg, { background, font, fitTo: { mode: "width", value: width } });
  mkdirSync(dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, image.render().asPng());
}

function readSvgFiles(directory) {
  return readdirSync(directory).map((fileName) => ({
    name: basename(fileName, ".svg"),
    svg: readFileSync(`${directory}/${fileName}`, "utf8"),
  }));
}

const logo = readFileSync("artwork/logo.svg", "utf8");
renderPng(logo, "client/assets/logo.png", 384);
renderPng(logo, "server/internal/brand/assets/logo.png", 160);
// Launchers apply their own mask: iOS needs a full square, and Android crops the outer third.
renderPng(logo, "client/assets/icon.png", 1024, BRAND_COLOR);
const paddedLogo = logo.replace('viewBox="0 0 200 200"', 'viewBox="-40 -40 280 280"');
renderPng(paddedLogo, "client/assets/adaptive-icon.png", 1024, BRAND_COLOR);

for (const { name, svg } of readSvgFiles("artwork/illustrations")) {
  renderPng(svg, `client/assets/illustrations/${name}.png`, 480);
}
for (const { name, svg } of readSvgFiles("artwork/products")) {
  renderPng(svg, `${SEED_DIRECTORY}/${name}.png`, 800, PRODUCT_BACKGROUND);
  if (APP_PRODUCT_ILLUSTRATIONS.includes(name)) {
    renderPng(svg, `client/assets/illustrations/${name}.png`, 480);
  }
}
for (const { name, svg } of readSvgFiles("artwork/covers")) {
  for (const yearGroup of YEAR_GROUPS) {
    const suffix = yearGroup.toLowerCase().replace(" ", "-");
    renderPng(
      svg.replace("{{yearGroup}}", yearGroup),
      `${SEED_DIRECTORY}/${name}-${suffix}.png`,
      420,
    );
  }
}
