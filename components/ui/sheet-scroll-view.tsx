import { clamp } from "es-toolkit/math/clamp";
import { useEffect, useRef, useState, type ReactElement } from "react";
import { ScrollView, TextInput, View, type ViewProps } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { Divider } from "./card";

/** The space kept below the focused field, for its error message. */
const FIELD_INSET = 48;

/**
 * The scrolling content of a sheet. When it overflows, a rule and the scroll indicator show that there is more.
 * It keeps the focused field in view as the keyboard shrinks the sheet, which iOS does not do.
 */
export function SheetScrollView(contentProps: Pick<ViewProps, "children" | "style">): ReactElement {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const contentRef = useRef<View>(null);
  const scrollViewRef = useRef<ScrollView>(null);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  // The two heights are rounded separately.
  const isOverflowing = contentHeight > viewportHeight + 1;

  useEffect(() => {
    if (isOverflowing) scrollViewRef.current?.flashScrollIndicators();
  }, [isOverflowing]);

  useEffect(() => {
    if (!isKeyboardVisible || !isOverflowing || !contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      scrollViewRef.current?.scrollTo({ y: clamp(top + height + FIELD_INSET - viewportHeight, 0, top) });
    });
  }, [contentHeight, isKeyboardVisible, isOverflowing, viewportHeight]);

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        persistentScrollbar
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
      >
        <View {...contentProps} ref={contentRef} collapsable={false} />
      </ScrollView>
      {isOverflowing && <Divider />}
    </>
  );
}
