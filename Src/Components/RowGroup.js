import { Children } from "react";
import { StyleSheet, View } from "react-native";

import { COLORS } from "../Theme";
import Card from "./Card";

/** A card with a divider between its children. */
export default function RowGroup({ children }) {
  return (
    <Card>
      {Children.toArray(children).map((child, index) => (
        <View key={child.key} style={index > 0 && styles.divided}>
          {child}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  divided: { borderTopWidth: 1, borderTopColor: COLORS.tint },
});
