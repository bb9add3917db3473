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

test("a row opens its subject and marks itself read", async () => {
  const api = createParentApi();
  const notification = {
    id: "notification-1",
    category: "licences",
    title: "The licence is ready",
    body: "The code is in the app.",
    appPath: "/licences?pupilId=pupil-1",
    isRead: false,
    createdAt: "2027-07-06T10:00:00Z",
  };
  api.respond("GET /notifications", buildList([notification]));
  renderApp("/notifications", { api });

  await pressControl(/The licence is ready/);

  expect(screen).toHavePathnameWithParams(notification.appPath);
  expect(api.listRequests("POST /notifications/notification-1/read")).toHaveLength(1);
});
