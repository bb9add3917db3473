import { setStringAsync } from "expo-clipboard";
import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from "expo-haptics";

import { showSnackbar } from "@/stores/snackbar";

export function playTapHaptic() {
  void impactAsync(ImpactFeedbackStyle.Light);
}

export function playSuccessHaptic() {
  void notificationAsync(NotificationFeedbackType.Success);
}

export function playErrorHaptic() {
  void notificationAsync(NotificationFeedbackType.Error);
}

export async function copyToClipboard(text: string, successMessage: string) {
  await setStringAsync(text);
  playTapHaptic();
  showSnackbar({ message: successMessage });
}
