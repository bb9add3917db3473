import { buildList, createFakeApi } from "./fakeApi";

export const PARENT = {
  id: "parent-1",
  role: "parent",
  fullName: "Elena Ferrer",
  email: "elena@example.com",
};
export const SHOP_STAFF = {
  id: "shop-1",
  role: "shop",
  fullName: "Rosa Marín",
  email: "rosa@example.com",
  schoolId: "school-1",
};
export const ADMIN = {
  id: "admin-1",
  role: "admin",
  fullName: "Carmen Ibáñez",
  email: "carmen@example.com",
};

export const SCHOOL = {
  id: "school-1",
  name: "Monteverde",
  shopEnabled: true,
  phone: "930 555 010",
  email: "office@monteverde.example",
};

export const PUPIL = {
  id: "pupil-1",
  fullName: "Lucía Ferrer",
  schoolId: SCHOOL.id,
  schoolName: SCHOOL.name,
  yearGroup: "Primary 4",
  schoolYear: 2027,
  requiredCount: 2,
  outstandingCount: 2,
};

export const ADDRESS = {
  id: "address-1",
  line1: "Calle del Olmo 14",
  city: "Barcelona",
  postcode: "08021",
  province: "Barcelona",
  isDefault: true,
};

export function buildBook(overrides = {}) {
  return {
    productId: "maths",
    name: "Mathematics 4",
    priceCents: 3850,
    hasLicence: true,
    required: true,
    status: "pending",
    isLicencePending: false,
    ...overrides,
  };
}

export function buildCartLine(overrides = {}) {
  const product = { area: "book", name: "Mathematics 4", priceCents: 3850, hasLicence: true };
  return { pupilId: PUPIL.id, productId: "maths", qty: 1, product, ...overrides };
}

export function buildLicence(overrides = {}) {
  return {
    id: "licence-1",
    pupilId: PUPIL.id,
    pupilName: PUPIL.fullName,
    productId: "maths",
    orderLineId: "line-1",
    productName: "Mathematics 4",
    schoolYear: 2027,
    classroomUrl: "https://classroom.example/maths",
    code: "MT4K-92QX",
    viewedAt: null,
    viewEndsReturn: true,
    ...overrides,
  };
}

/** A parent's API with one pupil, one address, and no orders or licences. */
export function createParentApi() {
  const api = createFakeApi();
  api.respond("GET /pupils", buildList([PUPIL]));
  api.respond(
    "GET /pupils/pupil-1/book-list",
    buildList([
      buildBook(),
      buildBook({ productId: "lengua", name: "Lengua 4", priceCents: 3620 }),
    ]),
  );
  api.respond("GET /me/addresses", buildList([ADDRESS]));
  api.respond("GET /schools", buildList([SCHOOL]));
  api.respond("GET /orders", buildList());
  api.respond("GET /enrolments", buildList());
  api.respond("GET /waiting-list", buildList());
  api.respond("GET /licences", buildList());
  api.respond("GET /me", { ...PARENT, language: "en", mutedMailCategories: [] });
  api.respond("GET /notifications/unread-count", { unreadCount: 0 });
  api.respond("GET /legal-links", {});
  return api;
}
