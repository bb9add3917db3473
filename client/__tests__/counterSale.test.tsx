import { screen } from "expo-router/testing-library";

import { useSaleDraftStore } from "@/stores/saleDraft";
import { advanceTimers, enterText, pressControl } from "@/test/renderApp";
import { COUNTER_SALE, POLO_BARCODE, renderStaffApp } from "@/test/staffFixtures";

const URL = "/staff/counter-sale";

beforeEach(() => useSaleDraftStore.setState(useSaleDraftStore.getInitialState()));

async function payInCash() {
  await pressControl("Record sale");
  await pressControl("Cash");
}

test("a barcode reported 90 times in 3 seconds adds one unit", async () => {
  const { scanner } = await renderStaffApp(URL);

  for (let frameIndex = 0; frameIndex < 90; frameIndex++) {
    await scanner.reportBarcode(POLO_BARCODE);
    await advanceTimers(33);
  }

  expect(screen.getByText("1 item")).toBeOnTheScreen();
});

test("a label that left the camera's view adds another unit", async () => {
  const { scanner } = await renderStaffApp(URL);

  await scanner.reportBarcode(POLO_BARCODE);
  await advanceTimers(2000);
  await scanner.reportBarcode(POLO_BARCODE);

  expect(await screen.findByText("2 items")).toBeOnTheScreen();
});

test("a sale that timed out is sent again with the same key and lines", async () => {
  const { api, scanner } = await renderStaffApp(URL);
  api.fail("POST /staff/sales", "ECONNABORTED");
  await scanner.reportBarcode(POLO_BARCODE);
  await payInCash();
  await advanceTimers(2000);
  await scanner.reportBarcode(POLO_BARCODE);
  api.respond("POST /staff/sales", COUNTER_SALE);

  await pressControl("Send again");

  const [first, second] = api.listRequests("POST /staff/sales");
  expect(second.body).toEqual(first.body);
  expect(await screen.findByText("Sale 7 recorded: €16.50 in cash")).toBeOnTheScreen();
});

test("the viewfinder says that scanning is paused while a sale is unconfirmed", async () => {
  const { api, scanner } = await renderStaffApp(URL);
  api.fail("POST /staff/sales", "ECONNABORTED");
  await scanner.reportBarcode(POLO_BARCODE);

  await payInCash();

  expect(await screen.findByText("Scanning is paused")).toBeOnTheScreen();
});

test("a refused sale shows the reason and keeps its lines editable", async () => {
  const { api, scanner } = await renderStaffApp(URL);
  api.refuse("POST /staff/sales", 409, "insufficient_stock", "Not enough stock: Polo.");
  await scanner.reportBarcode(POLO_BARCODE);

  await payInCash();

  expect(await screen.findByText("Not enough stock: Polo.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "One more: Polo · M" })).toBeOnTheScreen();
});

test("an unknown barcode is linked to a size, which joins the sale", async () => {
  const { api, scanner } = await renderStaffApp(URL);
  api.respond("POST /staff/barcodes", ({ body }) => body);
  await scanner.reportBarcode("NEW-1");

  await pressControl("Link this code");
  await pressControl(/Polo · L/);
  await pressControl("Link the code");

  const expectedBody = { barcode: "NEW-1", productId: "polo-1", variant: "L" };
  expect(api.listRequests("POST /staff/barcodes")[0].body).toEqual(expectedBody);
  expect(await screen.findByText("1 item")).toBeOnTheScreen();
});

test("the camera starts only once the user asks for it", async () => {
  const { scanner } = await renderStaffApp(URL, { permission: "undetermined" });
  expect(scanner.isCameraRunning()).toBe(false);

  await pressControl("Turn on the camera");

  expect(scanner.isCameraRunning()).toBe(true);
});

test("a denied camera links to Settings", async () => {
  const { scanner } = await renderStaffApp(URL, { permission: "denied" });

  await pressControl("Open Settings");

  expect(scanner.openSettings).toHaveBeenCalled();
});

test.each([
  ["undetermined", "Scan labels to go faster"],
  ["denied", "Camera access is off"],
  ["granted", "The camera isn't available"],
])("search adds an item without a camera, with permission=%s", async (permission, notice) => {
  const { scanner } = await renderStaffApp(URL, { permission });
  if (permission === "granted") await scanner.reportUnavailable();
  await screen.findByText(notice);

  await enterText("Search by name or code", "polo");
  await pressControl("Polo · M: 5 on hand");

  expect(screen.getByText("1 item")).toBeOnTheScreen();
});

test("the camera stops while another screen has the focus", async () => {
  const { scanner } = await renderStaffApp(URL);
  expect(scanner.isCameraRunning()).toBe(true);

  await pressControl("Sales");

  expect(scanner.isCameraRunning()).toBe(false);
});

test("a past sale's line is swapped for another size", async () => {
  const { api } = await renderStaffApp("/staff/sales/sale-1");
  api.respond("POST /staff/sales/sale-1/returns", COUNTER_SALE);

  await pressControl("Return or swap: Polo · M");
  await pressControl("Swap size", "tab");
  await pressControl(/Size L/, "radio");
  await pressControl("Record swap");

  expect(api.listRequests("POST /staff/sales/sale-1/returns")[0].body).toMatchObject({
    lineId: "line-1",
    qty: 1,
    newVariant: "L",
  });
});
