import type { AxiosRequestConfig } from "axios";

import { useApiMutation } from "@/api/queryHooks";
import type { PickedFile } from "@/services/files";
import { useServices } from "@/services/ServicesContext";

/** The timeout covers the whole transfer, which for a large file outlasts an ordinary request's. */
const TRANSFER_TIMEOUT_MS = 120_000;

const MIME_TYPES = {
  pdf: "application/pdf",
  xlsx: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
};

type Download = {
  url: string;
  params?: object;
  baseName: string;
  extension: keyof typeof MIME_TYPES;
};

/** Downloads a document from the API and opens the system's share sheet. */
export function useShareDownloadMutation() {
  const { files } = useServices();
  return useApiMutation({
    send: async (api, { url, params, baseName, extension }: Download) => {
      const content = await api.sendRawRequest<ArrayBuffer>({
        url,
        params,
        responseType: "arraybuffer",
        timeout: TRANSFER_TIMEOUT_MS,
      });
      const name = `${baseName.replace(/[\\/:*?"<>|#%\s]+/g, "-")}.${extension}`;
      await files.shareFile({ name, mimeType: MIME_TYPES[extension], content });
    },
  });
}

/** Returns a function that posts a picked file as the multipart field "file". */
export function useUploadFile() {
  const { api, files } = useServices();
  return <Body>(
    file: PickedFile,
    config: Pick<AxiosRequestConfig, "url" | "params" | "onUploadProgress">,
  ) => {
    const data = new FormData();
    data.append("file", files.toFormPart(file));
    return api.sendRawRequest<Body>({
      ...config,
      method: "post",
      data,
      timeout: TRANSFER_TIMEOUT_MS,
    });
  };
}
