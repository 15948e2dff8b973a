import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import AppText from "../../Components/AppText";
import Caption from "../../Components/Caption";
import Header from "../../Components/Header";
import IconButton from "../../Components/IconButton";
import OwnAvatar from "../../Components/OwnAvatar";
import { useLocale } from "../../Hooks/useLocale";
import { useProfile } from "../../Hooks/useSession";
import { COLORS, SPACING } from "../../Theme";

export default function SettingsHeader() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { displayName, email } = useProfile();
  return (
    <Header>
      <View style={styles.row}>
        <OwnAvatar size={64} />
        <View style={styles.text}>
          <AppText isCompact role="heading" variant="title" color={COLORS.white} numberOfLines={2}>
            {displayName}
          </AppText>
          <Caption isCompact color={COLORS.textOnNavy} numberOfLines={1}>
            {email}
          </Caption>
        </View>
        <IconButton
          icon="pencil-outline"
          label={t("settings.editProfile")}
          onPress={() => navigation.navigate("EditProfile")}
        />
      </View>
    </Header>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  text: { flex: 1 },
});
