import { useState } from "react";
import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING } from "../Theme";
import Footer from "./Footer";

/** Scrolling content that keeps the focused field, and the `footer`, above the keyboard. */
export default function ScrollBody({ footer, isCentered, children }) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingBottom = SPACING.gutter + (footer ? 0 : insets.bottom);

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + SPACING.xxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, isCentered && styles.centered, { paddingBottom }]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <Footer>{footer}</Footer>
        </KeyboardStickyView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.lg,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.lg,
  },
  centered: { justifyContent: "center" },
});
