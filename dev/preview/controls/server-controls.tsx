"use no memo"; // These components read and mutate the fakes.

import { useEffect, useState, type ReactElement } from "react";

import { serverModeBodySchema, type ServerMode } from "@/dev/server/dev-api";
import { createHttpClient } from "@/lib/http-client";
import type { MailMessage } from "@/server/src/mail/mailer";

import { getPreviewApiUrl } from "../preview-adapters";
import { CheckboxControl, ControlGroup, ControlLog, SelectControl, type ControlProps } from "./control-inputs";

const POLL_INTERVAL_MS = 1000;
const SHOWN_MESSAGE_COUNT = 3;

const apiUrl = getPreviewApiUrl(new URLSearchParams(location.search));
const devApiClient = createHttpClient(apiUrl);

interface ServerState {
  mode: ServerMode;
  messages: MailMessage[];
}

async function fetchServerState(): Promise<ServerState> {
  const modeResponse = await devApiClient.get<unknown>("/dev/mode");
  const mailResponse = await devApiClient.get<MailMessage[]>("/dev/mail");
  return { ...serverModeBodySchema.parse(modeResponse.data), messages: mailResponse.data };
}

export function ServerControls({ adapters: { network } }: ControlProps): ReactElement {
  const [serverState, setServerState] = useState<ServerState | null>(null);

  useEffect(() => {
    const refreshState = (): void => void fetchServerState().then(setServerState, () => setServerState(null));
    refreshState();
    const interval = setInterval(refreshState, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);

  return (
    <ControlGroup title="Network and server">
      <CheckboxControl
        label="Offline"
        isChecked={network.isOffline}
        onChange={(isChecked) => (network.isOffline = isChecked)}
      />
      {serverState && (
        <SelectControl
          label="Server mode"
          options={serverModeBodySchema.shape.mode.options}
          value={serverState.mode}
          onChange={(mode) => {
            setServerState({ ...serverState, mode });
            void devApiClient.put("/dev/mode", { mode });
          }}
        />
      )}
      <ControlLog
        lines={(serverState?.messages ?? [])
          .slice(0, SHOWN_MESSAGE_COUNT)
          .map(({ to, subject }) => `${to}: ${subject}`)}
        emptyText={serverState ? "No sign-in code sent" : `No development API at ${apiUrl}`}
      />
    </ControlGroup>
  );
}
