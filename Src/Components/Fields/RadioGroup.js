import { StyleSheet, View } from "react-native";

import { COLORS, RADIUS } from "../../Theme";
import Icon from "../Icon";
import ListRow from "../ListRow";

export default function RadioGroup({ options, value, onChange }) {
  return (
    <View role="radiogroup">
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <ListRow
            key={option.value}
            role="radio"
            aria-checked={isChosen}
            title={option.label}
            style={isChosen && styles.chosen}
            onPress={() => onChange(option.value)}
          >
            <Icon name={isChosen ? "radiobox-marked" : "radiobox-blank"} />
          </ListRow>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chosen: { borderRadius: RADIUS.button, backgroundColor: COLORS.tint },
});
