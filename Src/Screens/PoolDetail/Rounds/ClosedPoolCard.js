import { useNavigation } from "@react-navigation/native";
import { POOL_STATUS } from "@rondara/functions/domain/constants";
import { StyleSheet } from "react-native";

import AppText from "../../../Components/AppText";
import Button from "../../../Components/Button";
import ButtonPair from "../../../Components/ButtonPair";
import Card from "../../../Components/Card";
import { useLocale } from "../../../Hooks/useLocale";
import { useIsCaptain } from "../../../Hooks/usePool";
import { SPACING } from "../../../Theme";

export default function ClosedPoolCard({ pool, openSheet }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const canRepeat = useIsCaptain(pool) && pool.status === POOL_STATUS.COMPLETED && !pool.nextPoolId;

  return (
    <Card isPadded style={styles.card}>
      <AppText>{t(`closed.${pool.status}.message`)}</AppText>
      <ButtonPair
        secondary={{ label: t("statement.title"), onPress: () => openSheet("statement") }}
        primary={{
          icon: "scale-balance",
          label: t("balances.title"),
          onPress: () => navigation.navigate("Balances", { poolId: pool.id }),
        }}
      />
      {canRepeat && (
        <Button
          icon="autorenew"
          label={t("repeat.title")}
          onPress={() => openSheet("repeatPool")}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.md },
});
