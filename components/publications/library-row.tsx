import type { ReactElement } from "react";

import { ActionSheet, type SheetAction } from "@/components/ui/action-sheet";
import { IconButton } from "@/components/ui/icon-button";
import { ListRow } from "@/components/ui/list-row";
import { PaddedRow } from "@/components/ui/section-list";
import { useOpenSheet, useShowSnackbar } from "@/hooks/use-overlays";
import { useServiceContext } from "@/hooks/use-records";
import { useTranslator } from "@/hooks/use-translator";
import type { Publication } from "@/schemas/publication";
import { deletePublication, setPublicationHidden } from "@/services/publications";
import { getPublicationTitle } from "@/utils/publications/publication-text";

import { PUBLICATION_ICONS } from "./publication-icons";
import { PublicationSheet } from "./publication-sheet";

export function LibraryRow({ publication }: { publication: Publication }): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const context = useServiceContext();
  const openSheet = useOpenSheet();
  const showSnackbar = useShowSnackbar();
  const { builtIn, hidden, isReceived } = publication;
  const title = getPublicationTitle(translator, publication);

  async function handleDelete(): Promise<void> {
    const result = await deletePublication(context, publication);
    if (result.ok)
      showSnackbar({
        message: result.isHiddenInstead ? t("publications.hiddenInstead") : t("publications.deleted"),
        undo: result.undo,
      });
  }

  const customActions: SheetAction[] = [
    {
      title: t("publications.rename"),
      icon: "pencil-outline",
      onPress: () => openSheet(<PublicationSheet publication={publication} />),
      testID: "publication-rename",
    },
    {
      title: t("common.delete"),
      icon: "trash-can-outline",
      isDestructive: true,
      onPress: handleDelete,
      testID: "publication-delete",
    },
  ];

  return (
    <PaddedRow>
      <ListRow
        icon={PUBLICATION_ICONS[publication.kind]}
        iconColor={hidden ? "textTertiary" : "accent"}
        title={title}
        subtitle={[
          !builtIn && t(isReceived ? "publications.received" : "publications.custom"),
          hidden && t("publications.hidden"),
        ]
          .filter(Boolean)
          .join(" · ")}
        testID="library-row"
      >
        {!builtIn && (
          <IconButton
            label={t("publications.moreActions", { title })}
            icon="dots-horizontal"
            onPress={() => openSheet(<ActionSheet title={title} actions={customActions} />)}
            testID="publication-actions"
          />
        )}
        <IconButton
          label={hidden ? t("publications.show", { title }) : t("publications.hide", { title })}
          icon={hidden ? "eye-off-outline" : "eye-outline"}
          color={hidden ? "textTertiary" : "accent"}
          onPress={() => void setPublicationHidden(context, publication, !hidden)}
          testID="publication-visibility"
        />
      </ListRow>
    </PaddedRow>
  );
}
