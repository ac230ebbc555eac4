import type { IconName } from "@/components/ui/icon";
import type { PublicationKind } from "@/schemas/publication";

export const PUBLICATION_ICONS: Record<PublicationKind, IconName> = {
  book: "book-outline",
  brochure: "book-open-outline",
  magazine: "newspaper-variant-outline",
  tract: "file-document-outline",
  video: "play-circle-outline",
};
