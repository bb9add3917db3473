import { readFileSync } from "node:fs";
import path from "node:path";

const seedSource = readFileSync(path.join(__dirname, "../../server/dev/seed/people.go"), "utf8");

/** The seed's password, which is written in dev/ only. */
export const SEED_PASSWORD = seedSource.match(/const Password = "(.+)"/)[1];

/** Calls the API as one account. A response that is not 2xx rejects, with `status` and `code`. */
export function createApiClient(serverUrl, session) {
  async function sendRequest(method, apiPath, body) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(serverUrl + apiPath, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        Authorization: `Bearer ${session?.accessToken}`,
        ...(isJson && { "Content-Type": "application/json" }),
      },
    });
    const responseBody = response.status === 204 ? undefined : await response.json();
    if (response.ok) return responseBody;
    const error = new Error(
      `${method} ${apiPath} answered status=${response.status} ${JSON.stringify(responseBody)}`,
    );
    throw Object.assign(error, { status: response.status, code: responseBody.code });
  }

  return {
    session,
    get: (apiPath) => sendRequest("GET", apiPath),
    listItems: async (apiPath) => (await sendRequest("GET", apiPath)).items,
    post: (apiPath, body) => sendRequest("POST", apiPath, body),
    put: (apiPath, body) => sendRequest("PUT", apiPath, body),
    patch: (apiPath, body) => sendRequest("PATCH", apiPath, body),
    delete: (apiPath) => sendRequest("DELETE", apiPath),
    upload(apiPath, content) {
      const form = new FormData();
      form.append("file", new Blob([content]), "upload.csv");
      return sendRequest("POST", apiPath, form);
    },
  };
}

/** Resolves to the API client of a seeded login, such as "parent2". */
export async function signInToSeed(serverUrl, login) {
  const credentials = { email: `${login}@cabas.example`, password: SEED_PASSWORD };
  return createApiClient(
    serverUrl,
    await createApiClient(serverUrl).post("/auth/login", credentials),
  );
}
