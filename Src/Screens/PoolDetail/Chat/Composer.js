import { getTextDirection } from "@rondara/functions/domain/languages";
import { MAX_MESSAGE_LENGTH } from "@rondara/functions/domain/limits";
import { StyleSheet, TextInput, useWindowDimensions, View } from "react-native";

import Banner from "../../../Components/Banner";
import Caption from "../../../Components/Caption";
import ErrorText from "../../../Components/ErrorText";
import { getInputTextStyle } from "../../../Components/Fields/TextField";
import Footer from "../../../Components/Footer";
import IconButton from "../../../Components/IconButton";
import { useComposer } from "../../../Hooks/useChat";
import { useLocale } from "../../../Hooks/useLocale";
import { useIsOnline, useProfile } from "../../../Hooks/useSession";
import { COLORS, SIZES, SPACING } from "../../../Theme";

const COUNTER_THRESHOLD = 900;
const VERTICAL_PADDING = 9;
const EMPTY_CONTENT_HEIGHT = 26;

export default function Composer({ poolId, onSend }) {
  const { t, direction } = useLocale();
  const isOnline = useIsOnline();
  const { isChatSuspended } = useProfile();
  const { text, setText, sendText } = useComposer(poolId);
  // A multiline input keeps its grown height when its text is cleared by the app.
  const emptyHeight = 2 * VERTICAL_PADDING + EMPTY_CONTENT_HEIGHT * useWindowDimensions().fontScale;
  const length = text.trim().length;
  const isTooLong = length > MAX_MESSAGE_LENGTH;

  function sendMessage() {
    sendText();
    onSend();
  }

  if (isChatSuspended) {
    return (
      <Footer>
        <Banner icon="message-off-outline" tone="danger" message={t("chat.suspended")} />
      </Footer>
    );
  }
  return (
    <Footer>
      <View style={styles.row}>
        <TextInput
          multiline
          aria-label={t("chat.message")}
          placeholder={t("chat.message")}
          placeholderTextColor={COLORS.textSecondary}
          value={text}
          style={[
            styles.input,
            text === "" && { height: emptyHeight },
            getInputTextStyle(text ? getTextDirection(text) : direction),
          ]}
          onChangeText={setText}
        />
        <IconButton
          icon="send"
          variant="navy"
          label={t("chat.send")}
          isDisabled={length === 0 || isTooLong || !isOnline}
          onPress={sendMessage}
        />
      </View>
      {length >= COUNTER_THRESHOLD && (
        <Caption>{t("chat.counter", { length, max: MAX_MESSAGE_LENGTH })}</Caption>
      )}
      {isTooLong && <ErrorText message={t("errors.textTooLong", { max: MAX_MESSAGE_LENGTH })} />}
      {!isOnline && <Caption>{t("chat.offline")}</Caption>}
    </Footer>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-end", gap: SPACING.md },
  input: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    maxHeight: 3 * SIZES.touchTarget,
    paddingHorizontal: SPACING.lg,
    paddingTop: VERTICAL_PADDING,
    paddingBottom: VERTICAL_PADDING,
    borderWidth: 1,
    borderColor: COLORS.borderStrong,
    borderRadius: SIZES.touchTarget / 2,
    backgroundColor: COLORS.page,
  },
});
