import { StyleSheet, View } from "react-native";

import { COLORS } from "../Theme";
import OfflineBanner from "./OfflineBanner";

export default function Screen({ header, children }) {
  return (
    <View style={styles.screen}>
      {header}
      <OfflineBanner />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.page },
});
