import { router } from "expo-router";
import { screen } from "expo-router/testing-library";

import { buildList } from "@/test/fakeApi";
import { createParentApi } from "@/test/fixtures";
import { describeQueryStates } from "@/test/queryStates";
import { pressControl, renderApp } from "@/test/renderApp";

describeQueryStates("Notifications", {
  url: "/notifications",
  route: "GET /notifications",
  emptyText: "No notifications yet",
});

async function openNotification(appPath) {
  const api = createParentApi();
  const notification = {
    id: "notification-1",
    category: "licences",
    title: "The licence is ready",
    body: "The code is in the app.",
    appPath,
    isRead: false,
    createdAt: "2027-07-06T10:00:00Z",
  };
  api.respond("GET /notifications", buildList([notification]));
  renderApp("/notifications", { api });

  await pressControl(/The licence is ready/);
  return api;
}

test.each([
  ["/licences?pupilId=pupil-1", true],
  ["/orders?status=paid", false],
])("a row opens appPath=%s", async (appPath, isStacked) => {
  await openNotification(appPath);

  expect(screen).toHavePathnameWithParams(appPath);
  expect(router.canDismiss()).toBe(isStacked);
});

test("opening a row marks it read", async () => {
  const api = await openNotification("/licences");

  expect(api.listRequests("POST /notifications/notification-1/read")).toHaveLength(1);
});
