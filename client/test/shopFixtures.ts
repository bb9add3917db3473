import { buildList } from "./fakeApi";
import { buildCartLine, createParentApi, PUPIL } from "./fixtures";

export const SIBLING = { ...PUPIL, id: "pupil-2", fullName: "Marc Ferrer", yearGroup: "Primary 1" };

export function buildProduct(overrides = {}) {
  return {
    id: "polo",
    area: "uniform",
    name: "Polo",
    description: "Cotton piqué.",
    priceCents: 1650,
    hasLicence: false,
    variants: ["8", "10"],
    pupils: [{ pupilId: PUPIL.id, isAlreadyHeld: false }],
    ...overrides,
  };
}

export const POLO = buildProduct();
export const PACK = buildProduct({
  id: "pack",
  area: "supply",
  name: "Class pack",
  variants: [],
  minQty: 2,
});

export function buildProductLine({ id, area, name, priceCents, hasLicence, minQty, variants }) {
  const product = { area, name, priceCents, hasLicence, minQty };
  return buildCartLine({ productId: id, variant: variants[0], product });
}

/** A parent's API whose shop sells `products`. */
export function createShopApi(products = [POLO, PACK]) {
  const api = createParentApi();
  api.respond("GET /pupils/pupil-1/ordered-items", buildList());
  api.respond("GET /products", buildList(products));
  api.respond("POST /cart/products", buildList(products));
  for (const product of products) api.respond(`GET /products/${product.id}`, product);
  return api;
}
