import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { Controller, useForm } from "react-hook-form";

import { ChipGroup } from "@/components/ui/chip-group";
import { FormSheet } from "@/components/ui/form-sheet";
import { FormTextField } from "@/components/ui/text-field";
import { useCloseSheet } from "@/hooks/use-overlays";
import { useServiceContext } from "@/hooks/use-records";
import { useTranslator } from "@/hooks/use-translator";
import { MAX_PUBLICATION_TITLE_LENGTH } from "@/schemas/limits";
import { PUBLICATION_KINDS, publicationSchema, type Publication, type PublicationKind } from "@/schemas/publication";
import { saveCustomPublication } from "@/services/publications";
import { createTextFieldSchema } from "@/utils/common/form-fields";
import { getPublicationTitle } from "@/utils/publications/publication-text";

import { PUBLICATION_ICONS } from "./publication-icons";

interface PublicationSheetProps {
  /** The custom publication to rename. Its kind is fixed, because stored totals depend on it. */
  publication?: Publication;
  kinds?: readonly PublicationKind[];
  initialKind?: PublicationKind;
  initialTitle?: string;
  onSaved?: (publication: Publication) => void;
}

export function PublicationSheet({
  publication,
  kinds = PUBLICATION_KINDS,
  initialKind = "book",
  initialTitle = "",
  onSaved,
}: PublicationSheetProps): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const context = useServiceContext();
  const closeSheet = useCloseSheet();

  const titleSchema = createTextFieldSchema(t, MAX_PUBLICATION_TITLE_LENGTH).min(1, t("publications.titleRequired"));
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(publicationSchema.pick({ kind: true }).extend({ title: titleSchema })),
    defaultValues: { title: publication?.title ?? initialTitle, kind: publication?.kind ?? initialKind },
  });

  const submitForm = handleSubmit(async (values) => {
    const savedPublication = {
      id: context.adapters.generateId(),
      builtIn: false,
      hidden: false,
      ...publication,
      ...values,
    };
    const result = await saveCustomPublication(context, savedPublication, (candidate) =>
      getPublicationTitle(translator, candidate),
    );
    if (result.ok) {
      closeSheet();
      onSaved?.(savedPublication);
    } else if (result.reason === "duplicateTitle") {
      setError("title", {
        message: result.duplicate.hidden ? t("publications.hiddenDuplicate") : t("publications.duplicate"),
      });
    }
  });

  return (
    <FormSheet
      title={publication ? t("publications.rename") : t("publications.newTitle")}
      hasUnsavedChanges={formState.dirtyFields.title === true}
      onSave={submitForm}
    >
      <FormTextField
        control={control}
        name="title"
        label={t("publications.title")}
        counterLimit={MAX_PUBLICATION_TITLE_LENGTH}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submitForm}
        testID="publication-title-input"
      />
      {!publication && (
        <Controller
          control={control}
          name="kind"
          render={({ field }) => (
            <ChipGroup
              label={t("publications.kind.label")}
              options={kinds.map((value) => ({
                value,
                label: t(`publications.kind.${value}`),
                icon: PUBLICATION_ICONS[value],
              }))}
              selectedValue={field.value}
              onSelect={field.onChange}
              columnCount={3}
              testID="kind-option"
            />
          )}
        />
      )}
    </FormSheet>
  );
}
