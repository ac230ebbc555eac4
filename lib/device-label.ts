import { modelName } from "expo-device";
import { Platform } from "react-native";

import { MAX_DEVICE_LABEL_LENGTH } from "@/schemas/backup-api";

/** Returns the phone's model. Its device name is not used, because that often contains the owner's name. */
export function getDeviceLabel(): string {
  return (modelName ?? (Platform.OS === "ios" ? "iPhone" : "Android")).slice(0, MAX_DEVICE_LABEL_LENGTH);
}
