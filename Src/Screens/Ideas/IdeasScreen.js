import AppText from "../../Components/AppText";
import BottomBar from "../../Components/BottomBar";
import Caption from "../../Components/Caption";
import GoalBrowser from "../../Components/Goals/GoalBrowser";
import Header from "../../Components/Header";
import Screen from "../../Components/Screen";
import { useLocale } from "../../Hooks/useLocale";
import { useProfile } from "../../Hooks/useSession";
import { COLORS } from "../../Theme";
import { getCountryCurrency } from "../../Utils/Goals/priceLevels";

export default function IdeasScreen({ navigation }) {
  const { t } = useLocale();
  const currency = getCountryCurrency(useProfile().country);
  const header = (
    <Header>
      <AppText isCompact role="heading" variant="title" color={COLORS.white}>
        {t("ideas.title")}
      </AppText>
      <Caption isCompact color={COLORS.textOnNavy}>
        {t("ideas.subtitle")}
      </Caption>
    </Header>
  );

  return (
    <Screen header={header}>
      <GoalBrowser
        currency={currency}
        onChoose={(suggestedTerms) => navigation.navigate("CreatePool", { suggestedTerms })}
      />
      <BottomBar />
    </Screen>
  );
}
