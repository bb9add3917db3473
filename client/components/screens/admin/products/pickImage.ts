import { File } from "expo-file-system";
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from "expo-image-picker";

/** Opens the photo library. Resolves to undefined if the user cancels. */
export async function pickImage() {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: "images",
    // Compression brings a camera photo under the size limit, and the server does not read HEIC.
    quality: 0.6,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  if (!assets?.[0]) return undefined;
  const { uri, fileName, mimeType, file } = assets[0];
  // On Android the asset's fileSize is that of the original, not of the compressed copy at uri.
  const { size } = file ?? new File(uri);
  return { uri, name: fileName ?? "image", mimeType, file, size };
}
