import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { FormSheet } from "@/components/ui/form-sheet";
import { TextField } from "@/components/ui/text-field";
import { useAdapters } from "@/hooks/use-adapters";
import { useCloseSheet } from "@/hooks/use-overlays";
import { useTranslator } from "@/hooks/use-translator";

/** Stores pasted text as a temporary file, so that it takes the same path as a chosen one. */
export function PasteSheet({ onFileWritten }: { onFileWritten: (uri: string) => void }): ReactElement {
  const { t } = useTranslator();
  const { files, logError } = useAdapters();
  const closeSheet = useCloseSheet();
  const [text, setText] = useState("");
  const [error, setError] = useState<string>();

  async function handleSave(): Promise<void> {
    if (text.trim() === "") return setError(t("transfer.paste.required"));
    try {
      const uri = await files.writeTemporaryFile("pasted.txt", text);
      closeSheet();
      onFileWritten(uri);
    } catch (writeError) {
      logError("writePastedText", writeError);
      setError(t("transfer.paste.failed"));
    }
  }

  function handleChangeText(newText: string): void {
    setText(newText);
    setError(undefined);
  }

  return (
    <FormSheet
      title={t("transfer.start.paste")}
      saveLabel={t("transfer.paste.continue")}
      hasUnsavedChanges={text.trim() !== ""}
      onSave={handleSave}
    >
      <AppText color="textSecondary">{t("transfer.paste.hint")}</AppText>
      <TextField
        label={t("transfer.paste.label")}
        value={text}
        onChangeText={handleChangeText}
        error={error}
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        style={styles.input}
        testID="import-paste-input"
      />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  input: { height: 160 },
});
