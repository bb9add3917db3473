import { buildList, createFakeApi } from "./fakeApi";
import { PARENT, PUPIL, SCHOOL } from "./fixtures";

export const SUPPLIER = {
  id: "supplier-1",
  name: "Atlas",
  noticeEmail: "orders@atlas.example",
  handlesReturns: true,
};

export const ADMIN_PRODUCT = {
  id: "polo",
  area: "uniform",
  name: "Polo",
  description: "",
  priceCents: 1650,
  vatRate: 21,
  supplierId: SUPPLIER.id,
  supplierName: SUPPLIER.name,
  schoolIds: [SCHOOL.id],
  yearGroups: [],
  variants: ["S", "M"],
  hasLicence: false,
  archived: false,
};

export const ADMIN_PARENT = { ...PARENT, status: "active", pupils: [] };

export const ADMIN_PUPIL = { ...PUPIL, hasLeft: false, isAnonymised: false, parents: [] };

export const BOOK_LIST_ENTRY = {
  id: "entry-1",
  productId: "maths",
  name: "Mathematics 4",
  priceCents: 3850,
  required: false,
  archived: false,
};

/** An administrator's API with one school, supplier, product, pupil, parent and book-list entry. */
export function createAdministrationApi() {
  const api = createFakeApi();
  api.respond("GET /schools", buildList([SCHOOL]));
  api.respond("GET /admin/year-groups", buildList([{ name: "Primary 4" }, { name: "Primary 5" }]));
  api.respond(
    "GET /admin/school-years",
    buildList([
      { startYear: 2027, status: "current" },
      { startYear: 2026, status: "past" },
    ]),
  );
  api.respond("GET /admin/suppliers", buildList([SUPPLIER]));
  api.respond("GET /admin/products", buildList([ADMIN_PRODUCT]));
  api.respond("GET /admin/products/polo", ADMIN_PRODUCT);
  api.respond("GET /admin/products/polo/barcodes", buildList());
  api.respond("GET /admin/book-list-entries", buildList([BOOK_LIST_ENTRY]));
  api.respond("GET /admin/pupils", buildList([ADMIN_PUPIL]));
  api.respond("GET /admin/pupils/pupil-1", ADMIN_PUPIL);
  api.respond("GET /admin/parents", buildList([ADMIN_PARENT]));
  api.respond("GET /admin/accounts/parent-1", ADMIN_PARENT);
  return api;
}
