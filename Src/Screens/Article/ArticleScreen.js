import { StyleSheet, View } from "react-native";

import AppText from "../../Components/AppText";
import Card from "../../Components/Card";
import Header from "../../Components/Header";
import IconTile from "../../Components/IconTile";
import Screen from "../../Components/Screen";
import ScrollBody from "../../Components/ScrollBody";
import { useLocale } from "../../Hooks/useLocale";
import { COLORS, SPACING } from "../../Theme";

// The sections of each article in order, with their icons.
const ARTICLES = {
  howPoolsWork: {
    circle: "autorenew",
    money: "hand-coin-outline",
    interest: "percent-outline",
    turns: "swap-vertical",
    credit: "credit-card-off-outline",
    risk: "alert-outline",
  },
  terms: {
    service: "notebook-outline",
    age: "account-check-outline",
    responsibility: "handshake-outline",
    conduct: "forum-outline",
    ending: "logout",
  },
  privacy: {
    stored: "database-outline",
    members: "account-group-outline",
    moderators: "flag-outline",
    phone: "cellphone-lock",
    providers: "cloud-outline",
    deletion: "trash-can-outline",
  },
};

export default function ArticleScreen({ route }) {
  const { t } = useLocale();
  const { article } = route.params;
  return (
    <Screen header={<Header title={t(`articles.${article}.title`)} />}>
      <ScrollBody>
        {Object.entries(ARTICLES[article]).map(([section, icon]) => (
          <Card isPadded key={section}>
            <View style={styles.heading}>
              <IconTile icon={icon} tone={section === "risk" ? "danger" : "pale"} />
              <AppText role="heading" variant="heading" style={styles.title}>
                {t(`articles.${article}.${section}.title`)}
              </AppText>
            </View>
            <AppText color={COLORS.textSecondary}>
              {t(`articles.${article}.${section}.body`)}
            </AppText>
          </Card>
        ))}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  title: { flex: 1 },
});
