import type { ReactElement } from "react";

import { useAnnouncement } from "@/hooks/use-announcement";

import { IconText } from "./icon-text";

/** Renders nothing without a `message`. */
export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <IconText icon="alert-circle-outline" role="alert" variant="secondary" color="error">
      {message}
    </IconText>
  );
}
