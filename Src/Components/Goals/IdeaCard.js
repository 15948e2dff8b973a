import { calculatePot } from "@rondara/functions/domain/money";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Ellipse } from "react-native-svg";

import { useLocale } from "../../Hooks/useLocale";
import { useToday } from "../../Hooks/useSession";
import { COLORS, SPACING } from "../../Theme";
import { planTermsForGoal } from "../../Utils/Goals/planning";
import AppText from "../AppText";
import Button from "../Button";
import Caption from "../Caption";
import Card from "../Card";
import Gradient from "../Gradient";
import Icon from "../Icon";

const CARD_WIDTH = 272;
const PICTURE_HEIGHT = 96;

function IdeaPicture({ icon, gradient }) {
  return (
    <Gradient name={gradient} style={styles.picture}>
      <Svg width={CARD_WIDTH} height={PICTURE_HEIGHT} style={StyleSheet.absoluteFill}>
        <Circle cx={228} cy={20} r={23} fill={COLORS.gold} />
        <Ellipse cx={56} cy={124} rx={116} ry={72} fill={COLORS.controlOnNavy} />
        <Ellipse cx={214} cy={128} rx={110} ry={68} fill={COLORS.controlOnNavy} />
      </Svg>
      <Icon name={icon} size={52} color={COLORS.white} />
    </Gradient>
  );
}

export default function IdeaCard({ idea, currency, onChoose }) {
  const { t, formatDate, formatMoney } = useLocale();
  const { amount, seats } = planTermsForGoal(idea, { today: useToday(), currency });
  const name = t(`ideas.names.${idea.id}`);

  return (
    <Card style={styles.card}>
      <IdeaPicture icon={idea.icon} gradient={idea.gradient} />
      <View style={styles.body}>
        <View style={styles.text}>
          <AppText variant="heading">{name}</AppText>
          <Caption>
            {t("ideas.amountBy", {
              amount: formatMoney(calculatePot(amount, seats), currency),
              date: formatDate(idea.date),
            })}
          </Caption>
        </View>
        <Button
          variant="navy"
          label={t("ideas.use")}
          aria-label={t("ideas.useNamed", { name })}
          onPress={() => onChoose({ ...idea, name })}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { width: CARD_WIDTH },
  picture: { alignItems: "center", justifyContent: "center", height: PICTURE_HEIGHT },
  body: {
    flexGrow: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    gap: SPACING.sm,
    padding: SPACING.md,
  },
  text: { flexGrow: 1, flexBasis: 110 },
});
