import { screen } from "expo-router/testing-library";

import { buildList } from "./fakeApi";
import { createParentApi } from "./fixtures";
import { advanceTimers, pressControl, renderApp, setOnline } from "./renderApp";

/** Declares the loading, error, offline and (with emptyText) empty tests of a screen that reads `route`. */
export function describeQueryStates(
  screenName,
  { url, route, emptyText, account, createApi = createParentApi },
) {
  describe(screenName, () => {
    test("shows a skeleton while loading", async () => {
      const api = createApi();
      api.delay(route);
      renderApp(url, { api, account });

      await advanceTimers(100);

      expect(screen.getAllByRole("progressbar", { name: "Loading" })).not.toHaveLength(0);
    });

    test("shows an error and retries on request", async () => {
      const api = createApi();
      api.refuse(route, 500, "internal", "The server failed.");
      renderApp(url, { api, account });
      await screen.findByText("The server failed.");
      const requestCount = api.listRequests(route).length;

      await pressControl("Retry");

      expect(api.listRequests(route).length).toBeGreaterThan(requestCount);
    });

    test("says that the device is offline", async () => {
      await setOnline(false);
      renderApp(url, { api: createApi(), account });

      expect(await screen.findByText("You're offline")).toBeOnTheScreen();
    });

    if (emptyText) {
      test("explains an empty list", async () => {
        const api = createApi();
        api.respond(route, buildList());
        renderApp(url, { api, account });

        expect(await screen.findByText(emptyText)).toBeOnTheScreen();
      });
    }
  });
}
