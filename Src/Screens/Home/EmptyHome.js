import { useNavigation } from "@react-navigation/native";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import Button from "../../Components/Button";
import EmptyState from "../../Components/EmptyState";
import IconTile from "../../Components/IconTile";
import OwnAvatar from "../../Components/OwnAvatar";
import { getSeatPosition } from "../../Components/Pool/TurnRing";
import { useLocale } from "../../Hooks/useLocale";
import { COLORS, RADIUS } from "../../Theme";
import { listIndexes } from "../../Utils/collections";

const SEAT_COUNT = 5;
const SEAT_SIZE = 50;
const RING_RADIUS = 84;
// On a shorter screen the picture would push both buttons out of view.
const MIN_HEIGHT_FOR_PICTURE = 660;

function OpenSeatsPicture() {
  return (
    <View style={styles.picture}>
      <View style={styles.ring} />
      <IconTile isRound icon="hand-coin" tone="cream" size={88} />
      {listIndexes(SEAT_COUNT).map((index) => (
        <View key={index} style={getSeatPosition(index, SEAT_COUNT, RING_RADIUS)}>
          {index === 0 ? (
            <OwnAvatar size={SEAT_SIZE} />
          ) : (
            <IconTile isRound icon="account-plus-outline" size={SEAT_SIZE} />
          )}
        </View>
      ))}
    </View>
  );
}

export default function EmptyHome() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const hasRoomForPicture = useWindowDimensions().height >= MIN_HEIGHT_FOR_PICTURE;
  return (
    <EmptyState
      picture={hasRoomForPicture ? <OpenSeatsPicture /> : null}
      icon="hand-coin"
      title={t("home.emptyTitle")}
      message={t("home.emptyMessage")}
    >
      <Button label={t("home.create")} onPress={() => navigation.navigate("CreatePool")} />
      <Button
        variant="outline"
        label={t("home.join")}
        onPress={() => navigation.navigate("JoinPool")}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  picture: { alignItems: "center", justifyContent: "center", height: 2 * RING_RADIUS + SEAT_SIZE },
  ring: {
    position: "absolute",
    width: 2 * RING_RADIUS,
    height: 2 * RING_RADIUS,
    borderWidth: 3,
    borderStyle: "dashed",
    borderColor: COLORS.navyMist,
    borderRadius: RADIUS.round,
  },
});
