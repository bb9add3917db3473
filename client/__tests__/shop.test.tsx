import { screen } from "expo-router/testing-library";

import { useCartStore } from "@/stores/cart";
import { buildList } from "@/test/fakeApi";
import { buildBook, PARENT, PUPIL } from "@/test/fixtures";
import { describeQueryStates } from "@/test/queryStates";
import { advanceTimers, enterText, pressControl, renderApp } from "@/test/renderApp";
import { buildProduct, createShopApi, POLO, SIBLING } from "@/test/shopFixtures";

function listCartLines() {
  return useCartStore.getState().cartsByAccountId[PARENT.id].lines;
}

describeQueryStates("Shop", {
  url: "/shop",
  route: "GET /products",
  emptyText: "Nothing here yet",
});
describeQueryStates("Product detail", { url: "/products/polo", route: "GET /products/polo" });

test("the first tap on a pack adds its minimum", async () => {
  renderApp("/shop?area=supply", { api: createShopApi() });

  await pressControl("Add Class pack");

  expect(listCartLines()).toMatchObject([{ productId: "pack", qty: 2 }]);
});

test("a uniform's size and quantity are picked in the list", async () => {
  renderApp("/shop?area=uniform", { api: createShopApi() });

  await pressControl("Choose a size: Polo");
  await pressControl("Size 10", "radio");
  await pressControl("One more: Polo");
  await pressControl("Add to cart");

  expect(listCartLines()).toMatchObject([{ productId: "polo", variant: "10", qty: 2 }]);
});

test("adding an ordered book from the list asks first", async () => {
  const api = createShopApi([
    buildProduct({ id: "maths", area: "book", name: "Maths", variants: [] }),
  ]);
  api.respond("GET /pupils/pupil-1/book-list", buildList([buildBook({ status: "ordered" })]));
  renderApp("/shop", { api });
  await screen.findByText("Ordered");

  await pressControl("Add Maths");

  expect(screen.getByText("Add another copy?")).toBeOnTheScreen();
});

test("a search covers every area", async () => {
  const api = createShopApi();
  renderApp("/shop", { api });

  await pressControl("Search");
  await enterText("Search by name or ISBN", "polo");
  await advanceTimers(500);

  expect(api.listRequests("GET /products").at(-1).query).toEqual({
    pupilId: PUPIL.id,
    search: "polo",
  });
});

test("Add is disabled until both a child and a size are chosen", async () => {
  const api = createShopApi();
  api.respond("GET /pupils", buildList([PUPIL, SIBLING]));
  renderApp("/products/polo", { api });

  await pressControl("Size 8", "radio");
  expect(screen.getByRole("button", { name: "Add to cart" })).toBeDisabled();

  await pressControl("Lucía", "radio");
  expect(screen.getByRole("button", { name: "Add to cart" })).toBeEnabled();
});

test("Product detail shows the size last bought for the child", async () => {
  const pupils = [{ pupilId: PUPIL.id, isAlreadyHeld: false, lastVariant: "8" }];
  renderApp("/products/polo", { api: createShopApi([{ ...POLO, pupils }]) });

  expect(await screen.findByText("The last size bought for Lucía was 8")).toBeOnTheScreen();
});

test("a product that is off sale says so", async () => {
  renderApp("/products/polo", { api: createShopApi([]) });

  expect(await screen.findByText("No longer available")).toBeOnTheScreen();
});
