export const ILLUSTRATIONS = {
  backpack: require("../assets/illustrations/backpack.png"),
  ball: require("../assets/illustrations/ball.png"),
  bell: require("../assets/illustrations/bell.png"),
  case: require("../assets/illustrations/case.png"),
  cloud: require("../assets/illustrations/cloud.png"),
  envelope: require("../assets/illustrations/envelope.png"),
  house: require("../assets/illustrations/house.png"),
  key: require("../assets/illustrations/key.png"),
  magnifier: require("../assets/illustrations/magnifier.png"),
  notebook: require("../assets/illustrations/notebook.png"),
  padlock: require("../assets/illustrations/padlock.png"),
  pencils: require("../assets/illustrations/pencils.png"),
  polo: require("../assets/illustrations/polo.png"),
  supplyPack: require("../assets/illustrations/supply-pack.png"),
};

export type Illustration = keyof typeof ILLUSTRATIONS;
