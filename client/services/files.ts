import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/** What expo-document-picker and expo-image-picker return. They set `file` in a browser only. */
export type PickedFile = { uri: string; name: string; mimeType?: string; file?: Blob };

export type FileService = {
  shareFile(file: { name: string; mimeType: string; content: ArrayBuffer }): Promise<void>;
  /** The value to append to a FormData. */
  toFormPart(file: PickedFile): Blob;
};

export const phoneFileService: FileService = {
  async shareFile({ name, mimeType, content }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(new Uint8Array(content));
    await shareAsync(file.uri, { mimeType });
  },
  // React Native's FormData streams a part from its uri; the DOM typings know only Blob.
  toFormPart: ({ uri, name, mimeType = "application/octet-stream" }) =>
    ({ uri, name, type: mimeType }) as unknown as Blob,
};
