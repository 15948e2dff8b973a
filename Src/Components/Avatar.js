import { StyleSheet, View } from "react-native";

import { COLORS, RADIUS } from "../Theme";
import { getAvatarColor, getInitials } from "../Utils/avatars";
import AppText from "./AppText";
import Icon from "./Icon";

/** Shows a neutral figure without `displayName`, as for a deleted account. */
export default function Avatar({ userId, displayName, size = 36, style }) {
  const backgroundColor = displayName ? getAvatarColor(userId) : COLORS.textSecondary;
  const fontSize = Math.max(11, Math.round(size * 0.34));
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor }, style]}
    >
      {displayName ? (
        <AppText
          variant="strong"
          color={COLORS.white}
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * 1.5 }}
        >
          {getInitials(displayName)}
        </AppText>
      ) : (
        <Icon name="account" size={size * 0.56} color={COLORS.white} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.round },
});
