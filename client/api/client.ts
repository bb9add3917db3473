import { create, type AxiosAdapter, type AxiosRequestConfig } from "axios";
import i18next from "i18next";
import type {
  HttpMethod,
  OperationRequestBodyContent,
  PathsWithMethod,
  ResponseObjectMap,
  SuccessResponse,
} from "openapi-typescript-helpers";

import { endSession } from "@/stores/account";

import { toRequestError } from "./errors";
import type { paths } from "./schema";
import { createTokenManager, type TokenStorage } from "./tokens";

const REQUEST_TIMEOUT_MS = 15_000;

export type RequestOptions<Operation> = (Operation extends { parameters: infer Parameters }
  ? Omit<Parameters, "cookie" | "header">
  : never) &
  (Operation extends { requestBody: object }
    ? { body: OperationRequestBodyContent<Operation> }
    : { body?: never });

export type ResponseBody<Operation> = SuccessResponse<
  Extract<ResponseObjectMap<Operation>, Record<string | number, unknown>>,
  "application/json"
>;

type UntypedOptions = { path?: Record<string, string | number>; query?: object; body?: unknown };

type ApiClientOptions = { baseUrl: string; tokenStorage: TokenStorage; adapter?: AxiosAdapter };

export function createApiClient({ baseUrl, tokenStorage, adapter }: ApiClientOptions) {
  const http = create({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS, adapter });
  const tokenManager = createTokenManager({
    storage: tokenStorage,
    requestRefresh: (refreshToken) =>
      sendOnce({ method: "post", url: "/auth/refresh", data: { refreshToken } }),
  });

  async function sendOnce<Body>(config: AxiosRequestConfig, accessToken?: string): Promise<Body> {
    const headers = {
      "Accept-Language": i18next.language,
      // Without it axios labels FormData as URL-encoded on React Native, which Android rejects.
      ...(config.data instanceof FormData && { "Content-Type": "multipart/form-data" }),
      ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
    };
    try {
      return (await http.request<Body>({ ...config, headers })).data;
    } catch (error) {
      throw toRequestError(error);
    }
  }

  /** Sends any request as the signed-in account, refreshing its tokens once if they have expired. */
  async function sendRawRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
    const sessionIndex = tokenManager.getSessionIndex();
    const isSessionRejected = (error: unknown) =>
      toRequestError(error).code === "unauthenticated" &&
      tokenManager.getSessionIndex() === sessionIndex;

    const tokens = await tokenManager.getTokens();
    try {
      return await sendOnce<Body>(config, tokens?.accessToken).catch(async (error: unknown) => {
        if (!tokens || !isSessionRejected(error)) throw error;
        await tokenManager.refreshTokens(tokens);
        // Another account may have signed in meanwhile, and must not inherit this request.
        if (!isSessionRejected(error)) throw error;
        return sendOnce<Body>(config, (await tokenManager.getTokens())?.accessToken);
      });
    } catch (error) {
      if (isSessionRejected(error)) {
        await tokenManager.replaceSession(null);
        await endSession({ hasExpired: true });
      }
      throw error;
    }
  }

  /** Calls an operation of the contract. */
  function sendRequest<Method extends HttpMethod, Path extends PathsWithMethod<paths, Method>>(
    method: Method,
    pathTemplate: Path,
    options: RequestOptions<paths[Path][Method]>,
  ): Promise<ResponseBody<paths[Path][Method]>> {
    const { path, query, body } = options as UntypedOptions;
    const url = pathTemplate.replace(/\{(\w+)\}/g, (_, name: string) =>
      encodeURIComponent(String(path?.[name])),
    );
    return sendRawRequest({ method, url, params: query, data: body });
  }

  return { baseUrl, tokenManager, sendRequest, sendRawRequest };
}

export type ApiClient = ReturnType<typeof createApiClient>;
