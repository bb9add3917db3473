import { useAccountStore } from "@/stores/account";
import {
  buildList,
  buildRefusal,
  createDeferred,
  createFakeApi,
  TEST_TOKENS,
} from "@/test/fakeApi";
import { PARENT } from "@/test/fixtures";

const ROTATED_TOKENS = { accessToken: "access-2", refreshToken: "refresh-2" };

function createApiWithExpiredToken() {
  useAccountStore.setState({ account: PARENT });
  const api = createFakeApi();
  api.respond("GET /pupils", ({ headers }) =>
    headers.Authorization === `Bearer ${ROTATED_TOKENS.accessToken}`
      ? buildList()
      : buildRefusal(401, "unauthenticated"),
  );
  return api;
}

function listPupils(api) {
  return api.client.sendRequest("get", "/pupils", {});
}

test("five simultaneous 401s share one refresh and all succeed", async () => {
  const api = createApiWithExpiredToken();
  api.respond("POST /auth/refresh", ROTATED_TOKENS);

  const responses = await Promise.all(Array.from({ length: 5 }, () => listPupils(api)));

  expect(responses).toEqual(Array(5).fill(buildList()));
  expect(api.listRequests("POST /auth/refresh")).toHaveLength(1);
});

test("a refused refresh ends the session", async () => {
  const api = createApiWithExpiredToken();
  api.refuse("POST /auth/refresh", 401, "unauthenticated");

  await expect(listPupils(api)).rejects.toMatchObject({ status: 401 });

  expect(useAccountStore.getState()).toEqual({ account: null, hasExpired: true });
  expect(api.getStoredTokens()).toBeNull();
});

test.each([
  ["a network error", (api) => api.fail("POST /auth/refresh")],
  ["a 5xx", (api) => api.refuse("POST /auth/refresh", 503, "internal")],
])("%s during refresh keeps the session", async (_, breakRefresh) => {
  const api = createApiWithExpiredToken();
  breakRefresh(api);

  await expect(listPupils(api)).rejects.toThrow();

  expect(useAccountStore.getState().account).toEqual(PARENT);
  expect(api.getStoredTokens()).toEqual(TEST_TOKENS);
});

test("a refresh that finishes after sign-out stores no tokens", async () => {
  const api = createApiWithExpiredToken();
  const refreshStart = createDeferred();
  const refreshResponse = createDeferred();
  api.respond("POST /auth/refresh", () => {
    refreshStart.resolve();
    return refreshResponse.promise;
  });
  const request = listPupils(api);
  await refreshStart.promise;

  await api.client.tokenManager.replaceSession(null);
  refreshResponse.resolve(ROTATED_TOKENS);

  await expect(request).rejects.toMatchObject({ status: 401 });
  expect(api.getStoredTokens()).toBeNull();
});

test("a wrong password starts no refresh", async () => {
  const api = createFakeApi();
  api.refuse("POST /auth/login", 401, "wrong_password");

  await expect(api.client.sendRequest("post", "/auth/login", { body: {} })).rejects.toMatchObject({
    code: "wrong_password",
  });

  expect(api.listRequests("POST /auth/refresh")).toEqual([]);
});

test("a timeout has a message for the user", async () => {
  const api = createFakeApi();
  api.fail("GET /pupils", "ECONNABORTED");

  await expect(listPupils(api)).rejects.toThrow("The server is taking too long");
});
