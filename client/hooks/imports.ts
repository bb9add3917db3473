import { getDocumentAsync } from "expo-document-picker";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { RequestError } from "@/api/errors";
import { useApiMutation } from "@/api/queryHooks";
import type { Schema } from "@/api/types";
import type { PickedFile } from "@/services/files";
import { showSnackbar } from "@/stores/snackbar";
import { playSuccessHaptic } from "@/utils/feedback";

import { useUploadFile } from "./files";

/** The server's limit, checked here too so that a file over it is not uploaded first. */
const MAX_FILE_MEGABYTES = 20;

export type ImportTarget = { url: string; params?: object };

type Upload = { file: PickedFile & { size?: number }; encoding: Schema<"TextEncoding"> };

/** One file's import: picking it uploads it for a preview, and `commit` uploads it again to store it. */
export function useFileImport(target: ImportTarget) {
  const { t } = useTranslation();
  const uploadFile = useUploadFile();
  const [uploadedFraction, setUploadedFraction] = useState(0);

  async function sendFile({ file, encoding }: Upload, dryRun: boolean) {
    if ((file.size ?? 0) > MAX_FILE_MEGABYTES * 2 ** 20) {
      const message = t("imports.tooLarge", { megabytes: MAX_FILE_MEGABYTES });
      throw new RequestError({ code: "request_too_large", message }, 413);
    }
    setUploadedFraction(0);
    return uploadFile<Schema<"ImportResult">>(file, {
      url: target.url,
      params: { ...target.params, encoding, dryRun },
      onUploadProgress: ({ progress }) => setUploadedFraction(progress ?? 0),
    });
  }

  const previewMutation = useApiMutation({
    send: (_api, upload: Upload) => sendFile(upload, true),
    isErrorShownInline: true,
  });
  const commitMutation = useApiMutation({
    send: (_api, upload: Upload) => sendFile(upload, false),
    invalidates: ["/admin"],
    isErrorShownInline: true,
    onSuccess: playSuccessHaptic,
  });
  const upload = previewMutation.variables;

  async function pickFile() {
    // Android greys out CSV files under a text/csv filter, so any type is accepted.
    const picked = await getDocumentAsync({ type: "*/*" }).catch(() =>
      showSnackbar({ message: t("imports.pickFailed") }),
    );
    const file = picked?.assets?.[0];
    if (!file) return;
    commitMutation.reset();
    previewMutation.mutate({ file, encoding: "utf-8" });
  }

  return {
    upload,
    uploadedFraction,
    result: commitMutation.data ?? previewMutation.data,
    previewError: previewMutation.error,
    commitError: commitMutation.error,
    isPreviewing: previewMutation.isPending,
    isCommitting: commitMutation.isPending,
    isCommitted: commitMutation.isSuccess,
    pickFile,
    previewAgain: (encoding?: Upload["encoding"]) =>
      upload && previewMutation.mutate({ ...upload, encoding: encoding ?? upload.encoding }),
    commit: () => upload && commitMutation.mutate(upload),
  };
}

export type FileImport = ReturnType<typeof useFileImport>;
