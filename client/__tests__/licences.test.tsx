import { setStringAsync } from "expo-clipboard";
import { screen } from "expo-router/testing-library";
import { openBrowserAsync } from "expo-web-browser";

import { buildList } from "@/test/fakeApi";
import { buildLicence, createParentApi } from "@/test/fixtures";
import { describeQueryStates } from "@/test/queryStates";
import { pressControl, renderApp, setOnline } from "@/test/renderApp";

const VIEW_ROUTE = "POST /licences/licence-1/view";

describeQueryStates("Licences", {
  url: "/licences",
  route: "GET /licences",
  emptyText: "No licences yet",
});

function renderLicence(overrides = {}) {
  const api = createParentApi();
  api.respond("GET /licences", buildList([buildLicence(overrides)]));
  api.respond(VIEW_ROUTE);
  renderApp("/licences", { api });
  return api;
}

test("a code that would end the return is hidden behind a warning", async () => {
  renderLicence();

  expect(
    await screen.findByText("Once you see the code, this book can't be returned."),
  ).toBeOnTheScreen();
  expect(screen.queryByText("MT4K-92QX")).not.toBeOnTheScreen();
});

test("a code shown offline is reported on reconnection", async () => {
  const api = renderLicence();
  await screen.findByText("Mathematics 4");
  await setOnline(false);

  await pressControl(/Show code/);
  expect(screen.getByText("MT4K-92QX")).toBeOnTheScreen();
  expect(api.listRequests(VIEW_ROUTE)).toHaveLength(0);
  await setOnline(true);

  expect(api.listRequests(VIEW_ROUTE)).toHaveLength(1);
});

test.each(["Copy code for Mathematics 4", "Open in classroom platform"])(
  "%s copies a visible code",
  async (buttonName) => {
    setStringAsync.mockClear();
    renderLicence({ viewEndsReturn: false });

    await pressControl(buttonName);

    expect(setStringAsync).toHaveBeenCalledWith("MT4K-92QX");
  },
);

test("the classroom platform opens at the book's address", async () => {
  renderLicence({ viewEndsReturn: false });

  await pressControl("Open in classroom platform");

  expect(openBrowserAsync).toHaveBeenCalledWith("https://classroom.example/maths");
});

test("a licence without a code is pending", async () => {
  renderLicence({ code: undefined });

  expect(await screen.findByText("Licence pending")).toBeOnTheScreen();
});

test("the licence of a book that is being returned is on hold", async () => {
  renderLicence({ code: undefined, isOnHold: true });

  expect(await screen.findByText("Licence on hold")).toBeOnTheScreen();
});

test("the licences of a pupil who has left stay reachable", async () => {
  const api = createParentApi();
  const formerPupil = { pupilId: "pupil-2", pupilName: "Pau Ferrer" };
  const olderLicence = buildLicence({ ...formerPupil, id: "licence-2", productName: "Physics 2" });
  api.respond("GET /licences", buildList([buildLicence(), olderLicence]));
  renderApp("/licences", { api });

  await pressControl("Pau", "radio");

  expect(screen.getByText("Physics 2")).toBeOnTheScreen();
});
