import { getTextDirection } from "@rondara/functions/domain/languages";

import { FONT_FAMILIES } from "../Theme/fonts";
import AppText from "./AppText";

/** Text that a user wrote, in its own direction and font whatever the app's language. */
export default function UserText({ children, ...props }) {
  const writingDirection = getTextDirection(children);
  const fontFamily = FONT_FAMILIES[writingDirection][props.variant ? "medium" : "regular"];
  return (
    <AppText {...props} style={{ writingDirection, fontFamily }}>
      {children}
    </AppText>
  );
}
