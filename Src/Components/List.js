import { FlashList } from "@shopify/flash-list";
import { useDeferredValue } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING } from "../Theme";

// By default FlashList holds the scroll position, which would hide an item inserted at the top.
const NO_SCROLL_ANCHORING = { disabled: true };

const DRAW_DISTANCE = 250;

function ItemGap() {
  return <View style={styles.gap} />;
}

/** A FlashList within the page gutter. */
export default function List({ hasGaps, ...props }) {
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.gutter;
  // The frame that answers a tap renders only the visible rows.
  const drawDistance = useDeferredValue(DRAW_DISTANCE, 0);

  return (
    <FlashList
      drawDistance={drawDistance}
      contentContainerStyle={{ ...styles.content, paddingBottom }}
      ItemSeparatorComponent={hasGaps ? ItemGap : undefined}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.md },
  gap: { height: SPACING.md },
});
