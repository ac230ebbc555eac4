import { delay } from "es-toolkit/promise/delay";
import { composeAsync } from "expo-mail-composer";
import { shareAsync } from "expo-sharing";
import { sendSMSAsync } from "expo-sms";
import { Platform, Share } from "react-native";

import type { Mail, Sharing, TextMessages } from "@/types/adapters/sharing";

/** Longer than the share sheet takes to open, or to fail to. */
const SHARE_TIMEOUT_MS = 1000;

export const nativeSharing: Sharing = {
  supportsBluetooth: Platform.OS === "android",
  shareFile: ({ uri, mimeType, dialogTitle }) => shareAsync(uri, { mimeType, dialogTitle }),
  shareText: async ({ subject, body }) => {
    // On iOS, the promise stays pending when the user picks an app and cancels there (`RCTActionSheetManager`).
    await Promise.race([Share.share({ title: subject, message: body }, { subject }), delay(SHARE_TIMEOUT_MS)]);
  },
};

export const nativeMail: Mail = {
  composeMail: async ({ recipients, subject, body, attachmentUris }) => {
    await composeAsync({ recipients, subject, body, attachments: attachmentUris });
  },
};

export const nativeTextMessages: TextMessages = {
  composeTextMessage: async ({ recipients, body }) => (await sendSMSAsync(recipients, body)).result,
};
