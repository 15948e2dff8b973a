import { COLORS } from "../Theme";
import AppText from "./AppText";

export default function Caption(props) {
  return <AppText variant="small" color={COLORS.textSecondary} {...props} />;
}
