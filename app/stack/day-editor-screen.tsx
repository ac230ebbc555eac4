import { useIsFocused } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useKeyboardState } from "react-native-keyboard-controller";

import { LinkedCallsSection } from "@/components/calls/linked-calls-section";
import { DayFiguresPage } from "@/components/day-editor/day-figures-page";
import { FutureDayBanner } from "@/components/day-editor/future-day-banner";
import { useDayEditor } from "@/components/day-editor/use-day-editor";
import { DraftNotesSection } from "@/components/notes/draft-notes-section";
import { ListCard } from "@/components/ui/card";
import { Column } from "@/components/ui/layout";
import { ListRow } from "@/components/ui/list-row";
import { Screen, ScreenScrollView } from "@/components/ui/screen";
import { EditorHeader } from "@/components/ui/screen-headers";
import { useHasOpenSheet } from "@/hooks/use-overlays";
import { usePress, type PressAction } from "@/hooks/use-press";
import { useSetting } from "@/hooks/use-records";
import { useShake } from "@/hooks/use-shake";
import { useTranslator } from "@/hooks/use-translator";
import type { StackScreenProps } from "@/types/navigation";

function ClearDayRow({ onClear }: { onClear: PressAction }): ReactElement {
  const { t } = useTranslator();
  const [isShakeEnabled] = useSetting("isShakeToClearEnabled");
  const isFocused = useIsFocused();
  const runPress = usePress();
  const hasOpenSheet = useHasOpenSheet();
  // While a field is focused, iOS uses a shake for "Undo Typing".
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  useShake(isShakeEnabled && isFocused && !hasOpenSheet && !isKeyboardVisible, () => runPress(onClear));

  return (
    <ListRow
      icon="eraser"
      title={t("dayEditor.clear.action")}
      subtitle={isShakeEnabled ? t("dayEditor.clear.shakeHint") : undefined}
      trailingIcon={null}
      isDestructive
      onPress={onClear}
      testID="clear-day-button"
    />
  );
}

export function DayEditorScreen({ route }: StackScreenProps<"DayEditor">): ReactElement {
  const { t } = useTranslator();
  const { date } = route.params;
  const editor = useDayEditor(date);
  return (
    <Screen
      header={<EditorHeader title={t("calendar.editDay")} onSave={editor.saveDraft} />}
      testID="day-editor-screen"
    >
      <ScreenScrollView>
        <FutureDayBanner date={date} />
        <Column>
          <DayFiguresPage date={date} editor={editor} />
          <DraftNotesSection date={date} notes={editor.notes} setNotes={editor.setNotes} />
          <LinkedCallsSection callIds={editor.linkedCallIds} setCallIds={editor.setLinkedCallIds} />
        </Column>
        <ListCard>
          <ClearDayRow onClear={editor.requestClear} />
        </ListCard>
      </ScreenScrollView>
    </Screen>
  );
}
