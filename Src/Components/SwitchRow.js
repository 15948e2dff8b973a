import { StyleSheet, Switch, View } from "react-native";

import { COLORS } from "../Theme";
import ListRow from "./ListRow";

/** The whole row is the control, so the target is large and a screen reader stops on it once. */
export default function SwitchRow({
  value,
  onChange,
  isDisabled = false,
  title,
  subtitle,
  icon,
  style,
}) {
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      disabled={isDisabled}
      icon={icon}
      title={title}
      subtitle={subtitle}
      style={style}
      onPress={() => onChange(!value)}
    >
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={value}
          disabled={isDisabled}
          thumbColor={COLORS.white}
          trackColor={{ true: COLORS.navy, false: COLORS.borderStrong }}
        />
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: "none" },
});
