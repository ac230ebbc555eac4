import { composeAsync } from "expo-mail-composer";
import { shareAsync } from "expo-sharing";
import { sendSMSAsync } from "expo-sms";
import { Platform, Share } from "react-native";

import type { Mail, Sharing, TextMessages } from "@/types/adapters/sharing";

export const nativeSharing: Sharing = {
  supportsBluetooth: Platform.OS === "android",
  shareFile: ({ uri, mimeType, dialogTitle }) => shareAsync(uri, { mimeType, dialogTitle }),
  shareText: async ({ subject, body }) => {
    await Share.share({ title: subject, message: body }, { subject });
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
