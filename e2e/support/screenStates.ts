import { getButton, getText, interceptRequests } from "./steps";

/** Makes each page load start without stored responses, which would replace the loading and error states. */
export function clearCacheOnLoad(page, account) {
  return page.addInitScript((key) => localStorage.removeItem(key), `cabas.cache.${account.id}`);
}

/** Opens a screen while apiPath does not answer, then fails. It leaves the screen on its error state. */
export async function captureLoadingAndError(
  { page, server, openApp, capture, t },
  { name, login, appPath, apiPath },
) {
  await interceptRequests(page, server, apiPath);
  await openApp(login, appPath);
  await page.getByRole("progressbar").first().waitFor();
  await capture(`${name}-loading`, { isLoading: true });

  await interceptRequests(page, server, apiPath, 500);
  await page.reload();
  await getButton(page, t("common.retry")).waitFor();
  await capture(`${name}-error`);
}

/** From a screen's error state, lets its requests through and waits until Retry has loaded it. */
export async function retryRequests({ page, t }) {
  const retryButton = getButton(page, t("common.retry"));
  await page.unrouteAll({ behavior: "ignoreErrors" });
  await retryButton.click();
  await retryButton.waitFor({ state: "hidden" });
  await page.getByRole("progressbar").first().waitFor({ state: "hidden" });
}

export async function captureOffline({ page, capture, t }, name) {
  await page.context().setOffline(true);
  await getText(page, t("common.offlineTitle")).first().waitFor();
  await capture(`${name}-offline`);
}
