import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useEffect, useRef } from "react";
import { BackHandler, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useLocale } from "../../Hooks/useLocale";
import { COLORS, MOTION_DURATION_MS, RADIUS, SPACING } from "../../Theme";
import AppText from "../AppText";
import Caption from "../Caption";

const ANIMATION_CONFIG = { duration: MOTION_DURATION_MS };

function Backdrop(props) {
  const { t } = useLocale();
  return (
    <BottomSheetBackdrop
      {...props}
      style={[props.style, styles.backdrop]}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t("common.close")}
      accessibilityHint=""
    />
  );
}

// The library's own handle and background announce untranslated labels.
function Handle() {
  return <View style={styles.handle} />;
}

function Background({ style }) {
  return <View style={[style, styles.background]} />;
}

/** Open while mounted. `onClose` asks the parent to unmount it. */
export default function Sheet({ title, subtitle, onClose, children }) {
  const insets = useSafeAreaInsets();
  const modalRef = useRef(null);

  useEffect(() => {
    modalRef.current.present();
  }, []);

  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <BottomSheetModal
      ref={modalRef}
      // VoiceOver reaches the children only when the sheet itself is not accessible.
      accessible={false}
      animationConfigs={ANIMATION_CONFIG}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      keyboardBlurBehavior="restore"
      stackBehavior="push"
      topInset={insets.top + SPACING.xxl}
      // An unmounted sheet reports its dismissal too, by which time another sheet may be open.
      onDismiss={() => modalRef.current && onClose()}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          aria-modal
          role="dialog"
          style={[styles.content, { paddingBottom: insets.bottom + SPACING.gutter }]}
          onAccessibilityEscape={onClose}
        >
          {title && (
            <View>
              <AppText isCentered role="heading" variant="title">
                {title}
              </AppText>
              {subtitle && <Caption isCentered>{subtitle}</Caption>}
            </View>
          )}
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: COLORS.navyDark },
  background: {
    borderTopStartRadius: RADIUS.header,
    borderTopEndRadius: RADIUS.header,
    backgroundColor: COLORS.white,
  },
  handle: {
    alignSelf: "center",
    width: 40,
    height: 4,
    marginVertical: SPACING.md,
    borderRadius: RADIUS.pill,
    backgroundColor: COLORS.borderStrong,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.gutter },
});
