import { screen } from "expo-router/testing-library";

import { QuantityStepper } from "@/components/ui/QuantityStepper";
import { useCartStore } from "@/stores/cart";
import { buildList } from "@/test/fakeApi";
import { ADDRESS, PARENT } from "@/test/fixtures";
import { advanceTimers, pressControl, renderApp } from "@/test/renderApp";
import { buildProductLine, createShopApi, PACK, POLO } from "@/test/shopFixtures";

// Every row renders one stepper, so the stepper's calls count the rows' renders.
jest.mock("@/components/ui/QuantityStepper", () => ({
  QuantityStepper: jest.fn(jest.requireActual("@/components/ui/QuantityStepper").QuantityStepper),
}));

const POLO_LINE = buildProductLine(POLO);
const PACK_LINE = buildProductLine(PACK);

function listCartLines() {
  return useCartStore.getState().cartsByAccountId[PARENT.id].lines;
}

function getCheckoutButton() {
  return screen.getByRole("button", { name: "Checkout" });
}

test("one tap raises a pack to its minimum and unblocks Checkout", async () => {
  renderApp("/cart", { api: createShopApi(), cartLines: [PACK_LINE] });
  await screen.findByText("Minimum 2 packs");
  expect(getCheckoutButton()).toBeDisabled();

  await pressControl("Make it 2");

  expect(getCheckoutButton()).toBeEnabled();
});

test("Undo puts a removed line back at its index", async () => {
  renderApp("/cart", { api: createShopApi(), cartLines: [POLO_LINE, PACK_LINE] });
  await pressControl("Remove Polo");
  expect(listCartLines()).toEqual([PACK_LINE]);

  await pressControl("Undo");

  expect(listCartLines()).toEqual([POLO_LINE, PACK_LINE]);
});

test("a cart edit re-renders no unrelated row", async () => {
  renderApp("/cart", { api: createShopApi(), cartLines: [POLO_LINE, PACK_LINE] });
  await screen.findByText(ADDRESS.line1);
  await advanceTimers(100);
  QuantityStepper.mockClear();

  await pressControl("One more: Polo");

  expect(QuantityStepper.mock.calls.map(([props]) => props.itemName)).toEqual(["Polo"]);
});

test("a line whose size went away takes another size", async () => {
  renderApp("/cart", {
    api: createShopApi([{ ...POLO, variants: ["10"] }]),
    cartLines: [POLO_LINE],
  });

  await pressControl("Choose size");
  await pressControl("Size 10", "radio");

  expect(listCartLines()).toEqual([{ ...POLO_LINE, variant: "10" }]);
});

test("a price that changed during checkout is accepted on its line", async () => {
  const api = createShopApi();
  renderApp("/cart", { api, cartLines: [POLO_LINE] });
  await screen.findByText(ADDRESS.line1);
  api.refuse("POST /checkout", 409, "price_changed", "Prices have changed.");
  api.respond("POST /cart/products", buildList([{ ...POLO, priceCents: 1800 }]));
  await pressControl("Checkout");
  await pressControl("Pay €16.50");
  await screen.findByText("The price has changed from €16.50 to €18.00");

  await pressControl("Accept");
  await pressControl("Checkout");

  expect(screen.getByRole("button", { name: "Pay €18.00" })).toBeOnTheScreen();
  expect(screen.queryByText("Prices have changed.")).toBeNull();
});

test("the lines of an unlinked pupil keep the pupil's name", async () => {
  const line = { ...POLO_LINE, pupilId: "pupil-2", pupilName: "Pau" };
  renderApp("/cart", { api: createShopApi(), cartLines: [line] });

  expect(await screen.findByText("Pau")).toBeOnTheScreen();
});
