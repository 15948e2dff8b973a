import { StyleSheet } from "react-native";

import { useProfile } from "../Hooks/useSession";
import { COLORS } from "../Theme";
import Avatar from "./Avatar";

export default function OwnAvatar({ size }) {
  const { id, displayName } = useProfile();
  return <Avatar userId={id} displayName={displayName} size={size} style={styles.ring} />;
}

const styles = StyleSheet.create({
  ring: { borderWidth: 2, borderColor: COLORS.gold },
});
