import type { ReactElement } from "react";

import { useAnnouncement } from "@/hooks/use-announcement";

import { AppText } from "./app-text";
import { Icon } from "./icon";
import { Row } from "./layout";

/** Renders nothing without a `message`. */
export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Row gap="xs">
      <Icon name="alert-circle-outline" size={16} color="error" />
      <AppText role="alert" variant="secondary" color="error">
        {message}
      </AppText>
    </Row>
  );
}
