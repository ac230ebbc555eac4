export interface SharedFile {
  /** A `file://` URI. */
  uri: string;
  mimeType: string;
  dialogTitle: string;
}

export interface SharedText {
  subject: string;
  body: string;
}

/** The system's share sheet. A cancelled share resolves like a completed one. */
export interface Sharing {
  /** Whether the share sheet lists Bluetooth. Only Android's does. */
  supportsBluetooth: boolean;
  shareFile: (file: SharedFile) => Promise<void>;
  /** Can resolve while the share sheet is still open. */
  shareText: (text: SharedText) => Promise<void>;
}

export interface MailDraft extends SharedText {
  recipients: string[];
  attachmentUris: string[];
}

export interface Mail {
  /** Rejects when the phone has no mail account or app. Resolving does not mean that the message was sent. */
  composeMail: (draft: MailDraft) => Promise<void>;
}

export interface TextMessageDraft {
  recipients: string[];
  body: string;
}

/** Only iOS tells whether the message was sent or cancelled. */
export type TextMessageOutcome = "sent" | "cancelled" | "unknown";

export interface TextMessages {
  /** Resolves when the user leaves the messaging app. Rejects when the device cannot send text messages. */
  composeTextMessage: (draft: TextMessageDraft) => Promise<TextMessageOutcome>;
}
