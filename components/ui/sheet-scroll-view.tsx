import { useEffect, useRef, useState, type ReactElement } from "react";
import { ScrollView, type ScrollViewProps } from "react-native";

import { Divider } from "./card";

/** The scrolling content of a sheet. When it overflows, a rule and the scroll indicator show that there is more. */
export function SheetScrollView(props: Pick<ScrollViewProps, "children" | "contentContainerStyle">): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  // The two heights are rounded separately.
  const isOverflowing = contentHeight > viewportHeight + 1;

  useEffect(() => {
    if (isOverflowing) scrollViewRef.current?.flashScrollIndicators();
  }, [isOverflowing]);

  return (
    <>
      <ScrollView
        {...props}
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        persistentScrollbar
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
      />
      {isOverflowing && <Divider />}
    </>
  );
}
