import { APP_NAME } from "@rondara/functions/domain/appIdentity";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import AppText from "../../Components/AppText";
import TurnRing from "../../Components/Pool/TurnRing";
import { useLocale } from "../../Hooks/useLocale";
import { AVATAR_COLORS, COLORS, SPACING } from "../../Theme";
import { FONT_FAMILIES } from "../../Theme/fonts";

const SEATS = AVATAR_COLORS.slice(0, 8).map((color) => ({
  userId: color,
  style: { backgroundColor: color },
}));
const RING_HEIGHT_RATIO = 0.31;
const WORDMARK_SIZE_RATIO = 0.105;

export default function WelcomeHero() {
  const { t } = useLocale();
  const ringSize = useWindowDimensions().height * RING_HEIGHT_RATIO;
  return (
    <View style={styles.hero}>
      <TurnRing seats={SEATS} currentIndex={3} size={ringSize}>
        <AppText
          variant="display"
          color={COLORS.gold}
          allowFontScaling={false}
          style={[styles.wordmark, { fontSize: ringSize * WORDMARK_SIZE_RATIO }]}
        >
          {APP_NAME}
        </AppText>
      </TurnRing>
      <AppText
        isCentered
        isCompact
        role="heading"
        variant={ringSize > 220 ? "display" : "heading"}
        color={COLORS.white}
      >
        {t("welcome.title")}
      </AppText>
      <AppText isCentered variant={ringSize > 220 ? "body" : "small"} color={COLORS.textOnNavy}>
        {t("welcome.subtitle")}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xxl,
    paddingBottom: SPACING.xl,
  },
  wordmark: { fontFamily: FONT_FAMILIES.ltr.bold },
});
