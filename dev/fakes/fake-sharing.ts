import type {
  Mail,
  MailDraft,
  SharedFile,
  SharedText,
  Sharing,
  TextMessageDraft,
  TextMessageOutcome,
  TextMessages,
} from "@/types/adapters/sharing";

export interface FakeSharing extends Sharing {
  readonly sharedFiles: SharedFile[];
  readonly sharedTexts: SharedText[];
}

export function createFakeSharing(): FakeSharing {
  const sharedFiles: SharedFile[] = [];
  const sharedTexts: SharedText[] = [];
  return {
    sharedFiles,
    sharedTexts,
    supportsBluetooth: true,
    shareFile: async (file) => {
      if (!file.uri.startsWith("file://")) throw new Error(`uri must have the file scheme, got ${file.uri}`);
      sharedFiles.push(file);
    },
    shareText: async (text) => void sharedTexts.push(text),
  };
}

export interface FakeMail extends Mail {
  readonly drafts: MailDraft[];
  hasAccount: boolean;
}

export function createFakeMail(): FakeMail {
  const mail: FakeMail = {
    drafts: [],
    hasAccount: true,
    composeMail: async (draft) => {
      if (!mail.hasAccount) throw new Error("no mail account is configured");
      mail.drafts.push(draft);
    },
  };
  return mail;
}

export interface FakeTextMessages extends TextMessages {
  readonly drafts: TextMessageDraft[];
  isAvailable: boolean;
  /** Android's outcome is always `unknown`, and that of iOS never is. */
  outcome: TextMessageOutcome;
}

export function createFakeTextMessages(): FakeTextMessages {
  const textMessages: FakeTextMessages = {
    drafts: [],
    isAvailable: true,
    outcome: "unknown",
    composeTextMessage: async (draft) => {
      if (!textMessages.isAvailable) throw new Error("SMS service is not available");
      textMessages.drafts.push(draft);
      return textMessages.outcome;
    },
  };
  return textMessages;
}
