import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { Controller, useForm } from "react-hook-form";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { Row } from "@/components/ui/layout";
import { Sheet } from "@/components/ui/sheet";
import { FormTextField } from "@/components/ui/text-field";
import { useSheetDiscardPrompt } from "@/components/ui/use-discard-prompt";
import { useCloseSheet } from "@/hooks/use-overlays";
import { useServiceContext } from "@/hooks/use-records";
import { useSingleFlight } from "@/hooks/use-single-flight";
import { useTranslator } from "@/hooks/use-translator";
import { MAX_PUBLICATION_TITLE_LENGTH } from "@/schemas/limits";
import { PUBLICATION_KINDS, publicationSchema, type Publication, type PublicationKind } from "@/schemas/publication";
import { saveCustomPublication } from "@/services/publications";
import { createTextFieldSchema } from "@/utils/form-fields";
import { getPublicationTitle } from "@/utils/publication-text";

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
  const dismissSheet = useSheetDiscardPrompt(formState.dirtyFields.title === true);

  const submitForm = useSingleFlight(() =>
    handleSubmit(async (values) => {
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
    })(),
  );

  return (
    <Sheet
      title={publication ? t("publications.rename") : t("publications.newTitle")}
      onDismiss={dismissSheet}
      footer={<Button label={t("common.save")} isFlexible onPress={submitForm} testID="publication-save" />}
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
            <Row role="radiogroup" aria-label={t("publications.kind.label")} isWrapping style={styles.kinds}>
              {kinds.map((kind) => (
                <Chip
                  key={kind}
                  role="radio"
                  label={t(`publications.kind.${kind}`)}
                  icon={PUBLICATION_ICONS[kind]}
                  isSelected={kind === field.value}
                  onPress={() => field.onChange(kind)}
                  testID={`kind-option-${kind}`}
                />
              ))}
            </Row>
          )}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  kinds: { columnGap: 6 },
});
