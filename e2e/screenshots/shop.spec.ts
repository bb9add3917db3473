import { test } from "../support/fixtures";
import { captureLoadingAndError } from "../support/screenStates";
import { addUniform, restartOffline, waitUntilCached } from "../support/shop";
import { findPupil, getButton, getText } from "../support/steps";

function getLink(page, name) {
  return page.getByRole("link", { name });
}

test("shop and product detail", async ({ page, server, openApp, capture, t }) => {
  await server.runSql("UPDATE products SET image_id = NULL WHERE name = 'Geometry set'");
  await openApp("parent", "/shop");
  await getButton(page, t("common.addItem", { name: "Lengua 4" })).click();
  await capture("shop-added");
  await page.reload();
  await getLink(page, "Lengua 4").waitFor();
  await capture("shop-books");
  await getLink(page, "English Explorer 4").click();
  await capture("product-book");
  await getButton(page, t("common.back")).click();
  await page.getByRole("tab", { name: t("shop.areas.supply") }).click();
  await capture("shop-supplies");
  await page.getByRole("tab", { name: t("shop.areas.uniform") }).click();
  await capture("shop-uniforms");
  await getButton(page, t("shop.chooseSizeOf", { name: "Short-sleeve polo" })).click();
  await capture("shop-size-sheet");
  await getButton(page, t("common.close")).click();
  await getLink(page, "Short-sleeve polo").click();
  await page.getByRole("radio", { name: t("common.size", { variant: "10" }) }).click();
  await capture("product-uniform");
  await getButton(page, t("common.back")).click();
  await getButton(page, t("shop.openSearch")).click();
  await page.getByRole("searchbox").fill("geometry");
  await getLink(page, "Geometry set").waitFor();
  await capture("shop-search");
  await page.getByRole("searchbox").fill("violin");
  await getText(page, t("shop.noMatch.title")).waitFor();
  await capture("shop-search-empty");
});

test("cart problems", async ({ page, server, openApp, capture, t }) => {
  await openApp("parent", "/shop?area=uniform");
  await addUniform(page, t, "Short-sleeve polo", "10");
  await addUniform(page, t, "Grey trousers", "10");
  await addUniform(page, t, "Grey trousers", "10");
  await page.getByRole("tab", { name: t("shop.areas.supply") }).click();
  await getButton(page, t("common.addItem", { name: "Colouring pencils" })).click();
  await page.getByRole("radio", { name: "Marc" }).click();
  await getButton(page, t("common.addItem", { name: "Primary class pack" })).click();
  await getButton(page, t("cart.buttonLabel", { count: 6 })).click();
  await getButton(page, t("common.decrease", { name: "Primary class pack" })).click();
  await getButton(page, t("cart.fix.raiseQty", { minQty: 2 })).scrollIntoViewIfNeeded();
  await capture("cart-minimum");
  await server.runSql(`
    UPDATE products SET price_cents = 1750 WHERE name = 'Short-sleeve polo';
    UPDATE products SET variants = '{12,14}' WHERE name = 'Grey trousers';
    UPDATE products SET archived = true WHERE name = 'Colouring pencils';
    DELETE FROM pupil_parents USING pupils WHERE pupil_id = pupils.id AND full_name = 'Marc Ferrer'`);
  await page.reload();
  await getText(page, t("cart.problem.unavailable")).first().waitFor();
  await capture("cart-problems");
  await getButton(page, t("common.remove")).first().click();
  await capture("cart-undo");
  await restartOffline(page, server);
  await getText(page, t("checkout.offline")).waitFor();
  await capture("cart-offline");
});

test("ordered items, offline", async ({ page, server, openApp, capture, t }) => {
  const parent = await server.signIn("parent");
  await openApp("parent", `/pupils/${(await findPupil(parent, "Lucía")).id}`);
  await getButton(page, t("bookList.orderedItems.browse")).scrollIntoViewIfNeeded();
  await capture("book-list-ordered-items");
  await waitUntilCached(page, parent.session.account, ["Tartan skirt", "Lengua 4"]);
  await restartOffline(page, server);
  await getText(page, t("common.offlineTitle")).waitFor();
  await capture("book-list-restarted-offline");
  await getButton(page, t("bookList.orderedItems.browse")).click();
  await getText(page, t("common.offlineMessage")).waitFor();
  await capture("shop-offline");
});

test("shop states", async ({ page, server, openApp, capture, t }) => {
  const [product] = await (await server.signIn("parent")).listItems("/products");
  const screens = [
    { name: "shop", appPath: "/shop", apiPath: "/products" },
    { name: "product", appPath: `/products/${product.id}`, apiPath: `/products/${product.id}` },
  ];
  for (const screen of screens) {
    await captureLoadingAndError(
      { page, server, openApp, capture, t },
      { ...screen, login: "parent" },
    );
  }
  await restartOffline(page, server);
  await getText(page, t("common.offlineTitle")).waitFor();
  await capture("product-offline");
  await page.unrouteAll();
  await server.runSql("UPDATE products SET archived = true");
  await page.reload();
  await getButton(page, t("shop.gone.action")).waitFor();
  await capture("product-unavailable");
  await getButton(page, t("shop.gone.action")).click();
  await getText(page, t("shop.empty.title")).waitFor();
  await capture("shop-empty");
  await server.runSql("DELETE FROM pupil_parents");
  await page.reload();
  await getText(page, t("shop.noPupils.title")).waitFor();
  await capture("shop-no-children");
});
