import { expect } from "./fixtures";
import { getButton } from "./steps";

/** From the Shop, adds a garment in a size for the selected child. */
export async function addUniform(page, t, name, variant) {
  await getButton(page, t("shop.chooseSizeOf", { name })).click();
  await page.getByRole("radio", { name: t("common.size", { variant }), exact: true }).click();
  await getButton(page, t("shop.addToCart")).click();
  await page.getByRole("dialog").waitFor({ state: "hidden" });
}

/** Waits until the device's stored cache holds every one of `texts`. */
export async function waitUntilCached(page, account, texts) {
  await expect
    .poll(async () => {
      const cache = await page.evaluate(
        (key) => localStorage.getItem(key),
        `cabas.cache.${account.id}`,
      );
      return texts.filter((text) => !cache?.includes(text));
    })
    .toEqual([]);
}

/** Restarts the app with its server unreachable. Resolves to a function that reconnects it. */
export async function restartOffline(page, server) {
  const apiPattern = `${server.url}/**`;
  await page.route(apiPattern, (route) => route.abort("internetdisconnected"));
  await page.reload();
  return () => page.unroute(apiPattern);
}
