import { LinearGradient } from "expo-linear-gradient";

import { GRADIENTS } from "../Theme";

export default function Gradient({ name = "navy", ...props }) {
  return (
    <LinearGradient
      colors={GRADIENTS[name]}
      start={[0, 0]}
      end={name === "gold" ? [1, 0] : [0.6, 1]}
      {...props}
    />
  );
}
