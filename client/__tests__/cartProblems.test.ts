import { PUPIL } from "@/test/fixtures";
import { buildProductLine, POLO } from "@/test/shopFixtures";
import { changeLineVariant } from "@/utils/cartLines";
import { findLineProblem } from "@/utils/cartProblems";

const LINE = buildProductLine(POLO);

function findProblem(product, { lines = [LINE], linkedPupilIds = [PUPIL.id] } = {}) {
  return findLineProblem(LINE, { lines, productsById: { polo: product }, linkedPupilIds });
}

test.each([
  ["unchanged", POLO, undefined],
  ["not checked yet", undefined, undefined],
  ["off sale", null, "unavailable"],
  ["not sold at the pupil's school", { ...POLO, pupils: [] }, "unavailable"],
  ["now without sizes", { ...POLO, variants: [] }, "variantUnavailable"],
  ["already held", { ...POLO, pupils: [{ pupilId: PUPIL.id, isAlreadyHeld: true }] }, "duplicate"],
  ["now a pack", { ...POLO, minQty: 2 }, "belowMinimum"],
])("the problem of a product that is %s", (_description, product, expectedProblem) => {
  expect(findProblem(product)).toBe(expectedProblem);
});

test("an unlinked pupil's line is marked", () => {
  expect(findProblem(POLO, { linkedPupilIds: [] })).toBe("pupilUnlinked");
});

test.each([
  ["another size counts", { variant: "10" }, undefined],
  ["a sibling's line does not count", { pupilId: "pupil-2" }, "belowMinimum"],
])("%s towards a minimum", (_description, otherLine, expectedProblem) => {
  const lines = [LINE, { ...LINE, ...otherLine }];

  expect(findProblem({ ...POLO, minQty: 2 }, { lines })).toBe(expectedProblem);
});

test("changing to a size that is in the cart merges the lines", () => {
  const lines = [LINE, { ...LINE, variant: "10" }];

  expect(changeLineVariant(lines, LINE, "10")).toEqual([{ ...LINE, variant: "10", qty: 2 }]);
});
