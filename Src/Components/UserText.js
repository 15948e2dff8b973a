import { getTextDirection } from "@rondara/functions/domain/languages";

import { StyleSheet } from "react-native";
import { useDependencies } from "../Hooks/useDependencies";
import { FONT_FAMILIES } from "../Theme/fonts";
import AppText from "./AppText";

/** Text that a user wrote, in its own direction and font whatever the app's language. */
export default function UserText({ children, ...props }) {
  const { DirectionView } = useDependencies();
  const writingDirection = getTextDirection(children);
  const fontFamily = FONT_FAMILIES[writingDirection][props.variant ? "medium" : "regular"];
  return (
    <DirectionView direction={writingDirection} style={styles.container}>
      <AppText {...props} style={{ writingDirection, fontFamily }}>
        {children}
      </AppText>
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: "100%" },
});
