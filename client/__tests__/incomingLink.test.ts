import { consumeIncomingLink, recordIncomingLink } from "@/stores/incomingLink";
import { ADMIN, PARENT } from "@/test/fixtures";

test.each([
  ["cabas://orders/order-1", "/orders/order-1", PARENT],
  ["cabas:///licences?pupilId=pupil-1", "/licences?pupilId=pupil-1", PARENT],
  ["cabas://admin/alerts", "/admin/alerts", ADMIN],
  ["cabas://admin/alerts", undefined, PARENT],
  ["https://example.com/orders", undefined, PARENT],
])("%s is consumed as %s", (url, expectedAppPath, account) => {
  recordIncomingLink(url);

  expect(consumeIncomingLink(account)).toBe(expectedAppPath);
});

test.each(["cabas://password/token", "cabas://sign-in?email=elena%40example.com", "cabas:///"])(
  "%s does not replace the recorded link",
  (url) => {
    recordIncomingLink("cabas://cart");

    recordIncomingLink(url);

    expect(consumeIncomingLink(PARENT)).toBe("/cart");
  },
);

test("a link is consumed once", () => {
  recordIncomingLink("cabas://cart");

  consumeIncomingLink(PARENT);

  expect(consumeIncomingLink(PARENT)).toBeUndefined();
});
