import { zodResolver } from "@hookform/resolvers/zod";
import { useImperativeHandle, type ReactElement, type Ref } from "react";
import { useController, useForm } from "react-hook-form";
import { Platform, StyleSheet } from "react-native";
import { z } from "zod";

import { AppText } from "@/components/ui/app-text";
import { AppTextInput } from "@/components/ui/app-text-input";
import { FieldError } from "@/components/ui/field-error";
import { IconButton } from "@/components/ui/icon-button";
import { Column, Row } from "@/components/ui/layout";
import { FieldLabel } from "@/components/ui/text-field";
import { useFieldFrame } from "@/components/ui/use-field-frame";
import { SPACING } from "@/constants/theme";
import { useOpenSheet } from "@/hooks/use-overlays";
import { useTranslator } from "@/hooks/use-translator";
import type { ReportPeriod } from "@/types/report-period";
import { isDurationFigure, type TotalName } from "@/utils/reports/report-edit";
import { createTotalFieldSchema } from "@/utils/reports/report-forms";
import { formatDifference, formatFigure } from "@/utils/reports/report-text";

import { EditTargetSheet } from "./edit-target-sheet";
import { useSaveEdits } from "./use-save-edits";

export const TOTAL_TEST_IDS: Record<TotalName, string> = {
  minutes: "report-hours",
  creditMinutes: "report-credit",
  placements: "report-placements",
  videos: "report-videos",
  returnVisits: "report-return-visits",
  studies: "report-studies",
};

/** No number pad has a colon. Android's password keyboard adds a row of digits and offers no suggestions. */
export const DURATION_KEYBOARD_TYPE = Platform.OS === "ios" ? "numbers-and-punctuation" : "visible-password";

export interface TotalEditorHandle {
  /** Saves the typed value as Save does. Resolves to false when it is invalid or the user cancels. */
  saveEdit: () => Promise<boolean>;
}

interface TotalEditorProps {
  editorRef: Ref<TotalEditorHandle>;
  period: ReportPeriod;
  totalName: TotalName;
  storedValue: number;
  onClose: () => void;
}

/** The inline form for one total. It stays open, with its text, until the edit is saved or cancelled. */
export function TotalEditor({ editorRef, period, totalName, storedValue, onClose }: TotalEditorProps): ReactElement {
  const { t } = useTranslator();
  const openSheet = useOpenSheet();
  const saveEdits = useSaveEdits();
  const totalSchema = createTotalFieldSchema(t, totalName, period);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ total: totalSchema })),
    defaultValues: { total: formatFigure(totalName, storedValue) },
  });
  const {
    field: { ref, value: text, onChange },
    fieldState: { error, isDirty },
  } = useController({ control, name: "total" });
  const { frameStyle, focusHandlers } = useFieldFrame(error !== undefined);

  async function saveTotal(total: number): Promise<boolean> {
    const difference = total - storedValue;
    // Unedited text must not revert a write that was made while the editor was open.
    if (!isDirty || difference === 0) return true;
    if (period.unit === "day" && totalName !== "placements") {
      return saveEdits([{ date: period.date, figure: totalName, difference }]);
    }
    return new Promise((resolve) => {
      const sheet = <EditTargetSheet period={period} edit={{ totalName, difference }} onSaved={() => resolve(true)} />;
      openSheet(sheet, () => resolve(false));
    });
  }

  async function submitForm(): Promise<boolean> {
    let isSaved = false;
    await handleSubmit(async ({ total }) => {
      isSaved = await saveTotal(total);
    })();
    if (isSaved) onClose();
    return isSaved;
  }
  useImperativeHandle(editorRef, () => ({ saveEdit: submitForm }));

  function describeTypedValue(): string {
    const total = totalSchema.safeParse(text).data;
    if (!isDirty || total === undefined) {
      return isDurationFigure(totalName) ? t("reports.edit.hoursHint") : t("reports.edit.countHint");
    }
    const difference = formatDifference(totalName, total - storedValue);
    return t("reports.edit.preview", { value: formatFigure(totalName, total), difference });
  }

  const label = t(`figures.name.${totalName}`);
  return (
    <Column gap="xs">
      <FieldLabel label={label} />
      <Row gap="sm">
        <AppTextInput
          ref={ref}
          label={label}
          variant="title"
          value={text}
          onChangeText={onChange}
          onSubmitEditing={submitForm}
          keyboardType={isDurationFigure(totalName) ? DURATION_KEYBOARD_TYPE : "number-pad"}
          returnKeyType="done"
          autoCorrect={false}
          autoFocus
          selectTextOnFocus
          testID={`${TOTAL_TEST_IDS[totalName]}-input`}
          style={[frameStyle, styles.input]}
          {...focusHandlers}
        />
        <IconButton
          label={t("common.cancel")}
          icon="close"
          variant="tonal"
          onPress={onClose}
          testID="report-edit-cancel"
        />
        <IconButton
          label={t("common.save")}
          icon="check"
          variant="filled"
          onPress={submitForm}
          testID="report-edit-save"
        />
      </Row>
      <FieldError message={error?.message} />
      {!error && (
        <AppText aria-live="polite" variant="secondary" color="textSecondary" testID="report-edit-preview">
          {describeTypedValue()}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minHeight: 52, paddingHorizontal: SPACING.md },
});
