import { getButton } from "./steps";

/** Reports one camera frame to the browser's stand-in scanner, once its preview runs. */
export async function scanBarcode(page, barcode) {
  await page.waitForFunction(() => globalThis.scanBarcode);
  await page.evaluate((code) => globalThis.scanBarcode(code), barcode);
}

export async function findStockItem(staffApi, barcode) {
  return (await staffApi.listItems(`/staff/stock?barcode=${barcode}`))[0];
}

/** The tile of one size, such as "Knee socks · M". */
export function getSizeTile(page, itemName) {
  return getButton(page, new RegExp(`^${itemName}:`));
}
