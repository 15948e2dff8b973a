import { emailSchema } from "@rondara/functions/domain/schemas";
import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { object } from "yup";

import AppText from "../../Components/AppText";
import Button from "../../Components/Button";
import Caption from "../../Components/Caption";
import ErrorText from "../../Components/ErrorText";
import TextField from "../../Components/Fields/TextField";
import Gradient from "../../Components/Gradient";
import Icon from "../../Components/Icon";
import LanguageSheet from "../../Components/Sheets/LanguageSheet";
import Touchable from "../../Components/Touchable";
import { useForm } from "../../Hooks/useForm";
import { useLocale } from "../../Hooks/useLocale";
import { useRequestCode } from "../../Hooks/useSignIn";
import { LANGUAGE_NAMES } from "../../Locales/i18n";
import { COLORS, RADIUS, SIZES, SPACING } from "../../Theme";
import WelcomeHero from "./WelcomeHero";

const schema = object({ email: emailSchema });

// Keeps the button under the email field above the keyboard too.
const KEYBOARD_OFFSET = 2 * SIZES.largeControl;

function EmailForm({ onCodeSent }) {
  const { t } = useLocale();
  const codeRequest = useRequestCode({ onSuccess: (_, email) => onCodeSent(email) });
  const form = useForm({
    schema,
    initialValues: { email: "" },
    onSubmit: ({ email }) => codeRequest.run(email),
  });

  return (
    <>
      <TextField
        isLeftToRight
        label={t("welcome.email")}
        icon="email-outline"
        placeholder={t("welcome.emailPlaceholder")}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={form.submitForm}
        {...form.bindField("email")}
      />
      <ErrorText message={codeRequest.errorMessage} />
      <Button
        requiresNetwork
        label={t(codeRequest.error ? "common.tryAgain" : "welcome.sendCode")}
        isLoading={codeRequest.isPending}
        onPress={form.submitForm}
      />
    </>
  );
}

export default function WelcomeScreen({ navigation }) {
  const { t, language } = useLocale();
  const insets = useSafeAreaInsets();
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);

  return (
    <Gradient style={[styles.screen, { paddingTop: insets.top }]}>
      <StatusBar style="light" />
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <Touchable
          aria-label={`${t("settings.language")}, ${LANGUAGE_NAMES[language]}`}
          style={styles.language}
          onPress={() => setIsChoosingLanguage(true)}
        >
          <Icon name="translate" size={18} color={COLORS.white} />
          <AppText isCompact variant="label" color={COLORS.white}>
            {LANGUAGE_NAMES[language]}
          </AppText>
        </Touchable>
        <WelcomeHero />
        <View style={[styles.panel, { paddingBottom: insets.bottom + SPACING.sm }]}>
          <EmailForm onCodeSent={(email) => navigation.navigate("SignInCode", { email })} />
          <View>
            <Caption isCentered>{t("welcome.ageStatement")}</Caption>
            <View style={styles.links}>
              {["terms", "privacy"].map((article) => (
                <Button
                  key={article}
                  role="link"
                  variant="link"
                  label={t(`articles.${article}.title`)}
                  onPress={() => navigation.navigate("Article", { article })}
                />
              ))}
            </View>
          </View>
        </View>
      </KeyboardAwareScrollView>
      {isChoosingLanguage && <LanguageSheet onClose={() => setIsChoosingLanguage(false)} />}
    </Gradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
  language: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-end",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
  },
  panel: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.xl,
    borderTopStartRadius: RADIUS.header,
    borderTopEndRadius: RADIUS.header,
    backgroundColor: COLORS.white,
  },
  links: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: SPACING.xl,
  },
});
