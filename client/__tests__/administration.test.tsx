import { File } from "expo-file-system";
import { launchImageLibraryAsync } from "expo-image-picker";
import { openURL } from "expo-linking";
import { act, fireEvent, screen } from "expo-router/testing-library";

import {
  ADMIN_PARENT,
  ADMIN_PRODUCT,
  createAdministrationApi,
} from "@/test/administrationFixtures";
import { buildList, buildRefusal } from "@/test/fakeApi";
import { ADMIN } from "@/test/fixtures";
import { describeQueryStates } from "@/test/queryStates";
import { enterText, pressControl, renderApp } from "@/test/renderApp";

jest.mock("expo-file-system", () => ({ File: jest.fn() }));
jest.mock("expo-linking", () => ({ ...jest.requireActual("expo-linking"), openURL: jest.fn() }));
jest.mock("expo-image-picker", () => ({
  ...jest.requireActual("expo-image-picker"),
  launchImageLibraryAsync: jest.fn(),
}));

const BOOK_LIST_URL = "/admin/book-list?schoolId=school-1&yearGroup=Primary%204";
const asAdmin = { account: ADMIN, createApi: createAdministrationApi };

function renderAdminApp(url, responses = {}) {
  const api = createAdministrationApi();
  for (const [route, response] of Object.entries(responses)) api.respond(route, response);
  renderApp(url, { api, account: ADMIN });
  return api;
}

/** Presses a button, and then the sheet's button with the same label. */
async function pressAndConfirm(name) {
  await pressControl(name);
  await act(async () => fireEvent.press(screen.getAllByRole("button", { name }).at(-1)));
}

describeQueryStates("Catalogue", {
  ...asAdmin,
  url: "/admin/catalogue",
  route: "GET /admin/products",
  emptyText: "No products yet",
});
describeQueryStates("Pupils", {
  ...asAdmin,
  url: "/admin/pupils",
  route: "GET /admin/pupils",
  emptyText: "No pupils yet",
});
describeQueryStates("Product form", {
  ...asAdmin,
  url: "/admin/products/polo/edit",
  route: "GET /admin/products/polo",
});

test("book lists ask for a school when there is none", async () => {
  renderAdminApp("/admin/catalogue", { "GET /schools": buildList() });

  await pressControl("Book lists", "tab");
  await pressControl("Add a school");

  expect(await screen.findByText("New school")).toBeOnTheScreen();
});

test("a form cannot be saved while the options of its selects failed to load", async () => {
  renderAdminApp("/admin/pupils/new", {
    "GET /admin/year-groups": buildRefusal(403, "forbidden"),
  });

  expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Save pupil" })).toBeNull();
});

test("a book list that failed to load offers no changes", async () => {
  renderAdminApp(`${BOOK_LIST_URL}&schoolYear=2026`, {
    "GET /admin/book-list-entries": buildRefusal(403, "forbidden"),
  });

  expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Add books" })).toBeNull();
});

test("an incomplete product is not sent", async () => {
  const api = renderAdminApp("/admin/products/new");

  await pressControl("Save product");

  expect(screen.getByText("Choose at least one school.")).toBeOnTheScreen();
  expect(screen.getByText("Check the details marked in red.")).toBeOnTheScreen();
  expect(api.listRequests("POST /admin/products")).toEqual([]);
});

test("an edited product is sent in cents, with its sizes split", async () => {
  const api = renderAdminApp("/admin/products/polo/edit", {
    "PUT /admin/products/polo": ADMIN_PRODUCT,
  });

  await enterText("Price (€)", "17,5");
  await enterText("Sizes (optional)", "S, M,L, M,");
  await pressControl("Save product");

  expect(api.listRequests("PUT /admin/products/polo")[0].body).toMatchObject({
    priceCents: 1750,
    variants: ["S", "M", "L"],
  });
});

test("a product that becomes a book loses its sizes and takes the book VAT rate", async () => {
  const api = renderAdminApp("/admin/products/polo/edit", {
    "PUT /admin/products/polo": ADMIN_PRODUCT,
  });

  await pressControl("Book", "tab");
  await pressControl("Save product");

  expect(api.listRequests("PUT /admin/products/polo")[0].body).toMatchObject({
    variants: [],
    vatRate: 4,
  });
});

/** Makes the picker return a copy of copySize bytes, with the original's size as Android reports it. */
function mockPickedPhoto({ originalSize, copySize }) {
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValue({ assets: [{ uri: "file:///photo.jpg", fileSize: originalSize }] });
  jest.mocked(File).mockImplementation(() => ({ size: copySize }));
}

test("a photo that compression brings under the size limit is uploaded", async () => {
  mockPickedPhoto({ originalSize: 8_000_000, copySize: 2_000_000 });
  renderAdminApp("/admin/products/polo", { "POST /admin/products/polo/image": {} });

  await pressControl("Add a photo");

  expect(await screen.findByText("Photo saved")).toBeOnTheScreen();
});

test("a photo over the size limit is not uploaded", async () => {
  mockPickedPhoto({ originalSize: 8_000_000, copySize: 6_000_000 });
  const api = renderAdminApp("/admin/products/polo");

  await pressControl("Add a photo");

  expect(await screen.findByText("That photo is too large. The limit is 5 MB.")).toBeOnTheScreen();
  expect(api.listRequests("POST /admin/products/polo/image")).toEqual([]);
});

test("a barcode is linked to the chosen size", async () => {
  const api = renderAdminApp("/admin/products/polo/barcode", {
    "POST /admin/products/polo/barcodes": {},
  });

  await pressControl("Size: Choose…");
  await pressControl("M", "radio");
  await enterText("Barcode", "8412345678905");
  await pressControl("Save");

  expect(api.listRequests("POST /admin/products/polo/barcodes")[0].body).toEqual({
    barcode: "8412345678905",
    variant: "M",
  });
});

test("Undo puts a removed book back as it was", async () => {
  const api = renderAdminApp(`${BOOK_LIST_URL}&schoolYear=2027`, {
    "DELETE /admin/book-list-entries/entry-1": {},
    "POST /admin/book-list-entries": {},
  });

  await pressControl("Remove Mathematics 4");
  await pressControl("Undo");

  expect(api.listRequests("POST /admin/book-list-entries")[0].body).toEqual({
    schoolId: "school-1",
    schoolYear: 2027,
    yearGroup: "Primary 4",
    productId: "maths",
    required: false,
  });
});

test("a past year's list offers no changes", async () => {
  renderAdminApp(`${BOOK_LIST_URL}&schoolYear=2026`);

  await screen.findByText("This school year has ended, so the list can't be changed.");

  expect(screen.queryByRole("button", { name: /Add books|Remove/ })).not.toBeOnTheScreen();
});

test("a copy reports the books that it skipped", async () => {
  renderAdminApp(`${BOOK_LIST_URL}&schoolYear=2027`, {
    "POST /admin/book-list-copies": { copiedCount: 2, unavailableCount: 1 },
  });

  await pressControl("Copy from another list");
  await pressControl("Copy to Primary 4");

  expect(
    await screen.findByText("2 books added · 1 isn't on sale at this school"),
  ).toBeOnTheScreen();
});

test("an existing parent is linked after a confirmation", async () => {
  const api = renderAdminApp("/admin/pupils/pupil-1/link", {
    "PUT /admin/pupils/pupil-1/parents/parent-1": {},
  });

  await pressControl("Link Elena Ferrer");
  await screen.findByText("Link Elena Ferrer?");
  await act(async () => fireEvent.press(screen.getAllByText("Link").at(-1)));

  expect(api.listRequests("PUT /admin/pupils/pupil-1/parents/parent-1")).toHaveLength(1);
});

test("an account that failed to load has a title", async () => {
  renderAdminApp(`/admin/people/${ADMIN_PARENT.id}`, {
    [`GET /admin/accounts/${ADMIN_PARENT.id}`]: buildRefusal(403, "forbidden"),
  });

  await screen.findByRole("button", { name: "Retry" });
  expect(screen.getByRole("heading", { name: "Account" })).toBeOnTheScreen();
});

test("a parent's phone number opens the dialler", async () => {
  jest.mocked(openURL).mockResolvedValue(true);
  renderAdminApp("/admin/people/parent-1", {
    "GET /admin/accounts/parent-1": { ...ADMIN_PARENT, phone: "600 555 101" },
  });

  await pressControl("Phone: 600 555 101", "link");

  expect(openURL).toHaveBeenCalledWith("tel:600555101");
});

test("a contact detail is copied on a device that cannot open it", async () => {
  jest.mocked(openURL).mockRejectedValue(new Error("No app handles the URL"));
  renderAdminApp("/admin/people/parent-1");

  await pressControl(/^Email/, "link");

  expect(await screen.findByText("Copied")).toBeOnTheScreen();
});

test("a cancelled anonymisation sends nothing", async () => {
  const api = renderAdminApp("/admin/people/parent-1");

  await pressControl("Anonymise");
  await pressControl("Cancel");

  expect(api.listRequests("POST /admin/parents/parent-1/anonymisation")).toEqual([]);
});

test("a refused anonymisation shows the reason", async () => {
  const api = renderAdminApp("/admin/people/parent-1");
  api.refuse(
    "POST /admin/parents/parent-1/anonymisation",
    409,
    "open_orders_remain",
    "An order is open.",
  );

  await pressAndConfirm("Anonymise");

  expect(await screen.findByText("An order is open.")).toBeOnTheScreen();
});

test("a taken email is shown under its field", async () => {
  const api = renderAdminApp("/admin/people/parent-1/edit");
  api.refuse("PUT /admin/parents/parent-1", 409, "email_taken", "Taken.", {
    fields: { email: "This is already in use." },
  });

  await enterText("Email", "david@example.com");
  await pressControl("Save");

  expect(await screen.findByText("This is already in use.")).toBeOnTheScreen();
});

test("year groups are saved in their new order", async () => {
  const api = renderAdminApp("/admin/year-groups/order", { "PUT /admin/year-groups/order": {} });

  await pressControl("Move Primary 5 up");
  await pressControl("Save order");

  expect(api.listRequests("PUT /admin/year-groups/order")[0].body).toEqual({
    names: ["Primary 5", "Primary 4"],
  });
});
