import type { FileService } from "@/services/files";

export const browserFileService: FileService = {
  async shareFile({ name, mimeType, content }) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = name;
    link.click();
  },
  toFormPart({ file, name }) {
    if (!file) throw new Error(`picked file name=${name} has no Blob`);
    return file;
  },
};
