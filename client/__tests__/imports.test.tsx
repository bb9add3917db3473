import { getDocumentAsync } from "expo-document-picker";
import { screen } from "expo-router/testing-library";

import { ADMIN_PUPIL, createAdministrationApi } from "@/test/administrationFixtures";
import { buildList, buildRefusal, createFakeApi } from "@/test/fakeApi";
import { ADMIN } from "@/test/fixtures";
import { describeQueryStates } from "@/test/queryStates";
import { pressControl, renderApp } from "@/test/renderApp";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

const IMPORT_ROUTE = "POST /admin/imports/products";

describeQueryStates("Licence code import", {
  url: "/admin/imports/licence-codes?productId=book-1",
  route: "GET /admin/products/book-1",
  account: ADMIN,
  createApi: createFakeApi,
});

function buildResult(overrides = {}) {
  return {
    rowCount: 3,
    createdCount: 2,
    updatedCount: 1,
    duplicateCount: 0,
    problemCount: 0,
    warningCount: 0,
    assignedPupilCount: 0,
    rowErrors: [],
    rowNotes: [],
    ignoredColumns: [],
    ignoredSheets: [],
    ...overrides,
  };
}

function mockPickedFile(size = 100) {
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: "file:///import.csv", name: "import.csv", size, lastModified: 0 }],
  });
}

async function pickProductFile(response, size?) {
  const api = createFakeApi();
  api.respond(IMPORT_ROUTE, response);
  mockPickedFile(size);
  renderApp("/admin/imports/products", { api, account: ADMIN });
  await pressControl("Choose a file");
  return api;
}

function listQueries(api) {
  return api.listRequests(IMPORT_ROUTE).map((request) => request.query);
}

test("a picked file is only previewed until the import is confirmed", async () => {
  const api = await pickProductFile(buildResult());

  await pressControl("Import 3 products");

  expect(await screen.findByText("3 products were imported.")).toBeOnTheScreen();
  expect(listQueries(api).map((query) => query.dryRun)).toEqual([true, false]);
});

test("the Windows encoding, once chosen, applies to the import too", async () => {
  const api = await pickProductFile(({ query }) =>
    query.encoding === "utf-8" ? buildRefusal(422, "encoding_unreadable") : buildResult(),
  );

  await pressControl("Read as Excel CSV (Windows)");
  await pressControl("Import 3 products");

  expect(listQueries(api).at(-1)).toEqual({ dryRun: false, encoding: "windows-1252" });
});

test("values under an unknown heading are not imported before a confirmation", async () => {
  const api = await pickProductFile(buildResult({ unknownHeading: "Batch" }));

  await pressControl("Import 3 products");
  await screen.findByText(/The values under “Batch”/);
  expect(listQueries(api)).toHaveLength(1);
  await pressControl("Yes, import them");

  expect(await screen.findByText("3 products were imported.")).toBeOnTheScreen();
});

test("a problem shows its row, column and cause, and the rest are counted", async () => {
  const rowErrors = [{ row: 88, column: "Price", code: "price_invalid", message: "Not a price." }];

  await pickProductFile(buildResult({ problemCount: 5, rowErrors }));

  expect(await screen.findByText("Row 88 · Price")).toBeOnTheScreen();
  expect(screen.getByText("Not a price.")).toBeOnTheScreen();
  expect(screen.getByText("And 4 more rows")).toBeOnTheScreen();
});

test("a file without changes offers no import", async () => {
  await pickProductFile(buildResult({ createdCount: 0, updatedCount: 0, duplicateCount: 3 }));

  expect(await screen.findByText("This file has nothing new to import.")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /^Import/ })).not.toBeOnTheScreen();
});

test("a file over the size limit is refused without an upload", async () => {
  const api = await pickProductFile(buildResult(), 21 * 2 ** 20);

  expect(await screen.findByText(/The limit is 20 MB/)).toBeOnTheScreen();
  expect(listQueries(api)).toEqual([]);
});

test("a failed import says so and keeps its preview", async () => {
  await pickProductFile(({ query }) =>
    query.dryRun ? buildResult() : buildRefusal(500, "internal", "The server failed."),
  );

  await pressControl("Import 3 products");

  expect(await screen.findByText("The server failed.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Import 3 products" })).toBeEnabled();
});

test("the template opens in the share sheet", async () => {
  const api = createFakeApi();
  api.respond("GET /admin/import-templates/families", new ArrayBuffer(1));
  const { files } = renderApp("/admin/imports/families", { api, account: ADMIN });

  await pressControl("Get the template");

  expect(files.shareFile).toHaveBeenCalledWith(expect.objectContaining({ name: "Families.xlsx" }));
});

test("the pupil list shows the families that were just imported", async () => {
  const api = createAdministrationApi();
  api.respond("GET /admin/pupils", buildList());
  api.respond("POST /admin/imports/families", buildResult());
  mockPickedFile();
  renderApp("/admin/pupils", { api, account: ADMIN });
  await pressControl("Import families");
  await pressControl("Choose a file");
  api.respond("GET /admin/pupils", buildList([ADMIN_PUPIL]));

  await pressControl(/^Import 3/);
  await pressControl("Done");

  expect(await screen.findByText(ADMIN_PUPIL.fullName)).toBeOnTheScreen();
});
