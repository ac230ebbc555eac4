"use no memo"; // These components read and mutate the fakes.

import type { ReactElement } from "react";

import { getFileName, type FakeFiles } from "@/dev/fakes/fake-files";

import { pickBrowserFile } from "../browser-file-picker";
import { CheckboxControl, ControlGroup, type ControlProps } from "./control-inputs";

function DownloadLink({ files, uri }: { files: FakeFiles; uri: string }): ReactElement {
  const content = files.contentsByUri.get(uri);
  const fileName = getFileName(uri);
  if (!content) return <div>{fileName} (deleted)</div>;
  return (
    <div>
      <a
        href={uri}
        download={fileName}
        onClick={(event) => (event.currentTarget.href = URL.createObjectURL(new Blob([content.slice()])))}
      >
        {fileName}
      </a>
    </div>
  );
}

export function SharingControls({
  adapters: { files, incomingFiles, mail, sharing, textMessages },
}: ControlProps): ReactElement {
  async function openFileWithApp(): Promise<void> {
    const file = await pickBrowserFile(files);
    if (file) incomingFiles.openFile(file.uri);
  }

  const isEmpty = [mail.drafts, textMessages.drafts, sharing.sharedFiles, sharing.sharedTexts].flat().length === 0;
  return (
    <ControlGroup title="Mail and sharing">
      <CheckboxControl
        label="Has a mail account"
        isChecked={mail.hasAccount}
        onChange={(isChecked) => (mail.hasAccount = isChecked)}
      />
      <CheckboxControl
        label="Can send text messages"
        isChecked={textMessages.isAvailable}
        onChange={(isChecked) => (textMessages.isAvailable = isChecked)}
      />
      <CheckboxControl
        label="Has Android's Bluetooth sharing"
        isChecked={sharing.supportsBluetooth}
        onChange={(isChecked) => (sharing.supportsBluetooth = isChecked)}
      />
      <button onClick={() => void openFileWithApp()}>Open a file with the app</button>
      {isEmpty && <pre>Nothing composed or shared</pre>}
      {mail.drafts.map(({ recipients, subject, body, attachmentUris }, index) => (
        <pre key={index}>
          <b>Mail: {subject}</b>
          {recipients.length > 0 && <div>To: {recipients.join(", ")}</div>}
          {attachmentUris.map((uri) => (
            <DownloadLink key={uri} files={files} uri={uri} />
          ))}
          <div>{body}</div>
        </pre>
      ))}
      {textMessages.drafts.map(({ recipients, body }, index) => (
        <pre key={index}>
          <b>Text message: {recipients.join(", ")}</b>
          <div>{body}</div>
        </pre>
      ))}
      {sharing.sharedFiles.map(({ uri, mimeType }, index) => (
        <pre key={index}>
          <b>Shared file: {mimeType}</b>
          <DownloadLink files={files} uri={uri} />
        </pre>
      ))}
      {sharing.sharedTexts.map(({ subject, body }, index) => (
        <pre key={index}>
          <b>Shared text: {subject}</b>
          <div>{body}</div>
        </pre>
      ))}
    </ControlGroup>
  );
}
