import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { useLocale } from "../../Hooks/useLocale";
import { COLORS, RADIUS, SHADOWS } from "../../Theme";
import Avatar from "../Avatar";

const MAX_AVATAR_COUNT = 10;
const RADIUS_RATIO = 0.375;
const SEAT_SIZE_RATIOS = { current: 0.24, avatar: 0.185, dot: 0.045 };

/** Positions a child of a centered container at `index` of `count` around a circle. */
export function getSeatPosition(index, count, radius) {
  const angle = (2 * Math.PI * index) / count;
  return {
    position: "absolute",
    transform: [
      { translateX: radius * Math.sin(angle) },
      { translateY: -radius * Math.cos(angle) },
    ],
  };
}

function Seat({ seat, ringSize, position, isTaken, isCurrent, isDot }) {
  if (isDot) {
    const size = ringSize * SEAT_SIZE_RATIOS.dot;
    return (
      <View
        style={[position, styles.dot, isTaken && styles.takenDot, { width: size, height: size }]}
      />
    );
  }
  const size = ringSize * (isCurrent ? SEAT_SIZE_RATIOS.current : SEAT_SIZE_RATIOS.avatar);
  return (
    <Avatar
      userId={seat.userId}
      displayName={seat.displayName}
      size={size}
      style={[
        position,
        styles.avatar,
        isTaken && styles.takenAvatar,
        isCurrent && styles.currentAvatar,
        seat.style,
      ]}
    />
  );
}

/**
 * Members around a circle in turn order, with a gold arc up to `currentIndex`. A `currentIndex`
 * equal to the seat count closes the ring. It runs counter-clockwise in a right-to-left layout.
 * With `isStopped`, the seat at `currentIndex` is not highlighted.
 * @param seats `{ userId, displayName, isSelf }`
 */
export default function TurnRing({ seats, currentIndex, isStopped, size, children }) {
  const highlightedIndex = isStopped ? null : currentIndex;
  const rotationSign = useLocale().direction === "rtl" ? -1 : 1;
  const radius = size * RADIUS_RATIO;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: size / 2, cy: size / 2, r: radius, fill: "none", strokeWidth: 5 };

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View
        style={[
          StyleSheet.absoluteFill,
          { transform: [{ scaleX: rotationSign }, { rotate: "-90deg" }] },
        ]}
      >
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={COLORS.controlOnNavy} />
          <Circle
            {...circleProps}
            stroke={COLORS.gold}
            strokeDasharray={[(circumference * currentIndex) / seats.length, circumference]}
          />
        </Svg>
      </View>
      {seats.map((seat, index) => (
        <Seat
          key={seat.userId}
          seat={seat}
          ringSize={size}
          position={getSeatPosition(rotationSign * index, seats.length, radius)}
          isTaken={index < currentIndex || index === highlightedIndex}
          isCurrent={index === highlightedIndex}
          isDot={seats.length > MAX_AVATAR_COUNT && index !== highlightedIndex && !seat.isSelf}
        />
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: "center", justifyContent: "center" },
  dot: { borderRadius: RADIUS.round, backgroundColor: COLORS.navyMist },
  takenDot: { backgroundColor: COLORS.gold },
  avatar: { zIndex: 1, borderWidth: 2, borderColor: COLORS.navyMist },
  takenAvatar: { borderColor: COLORS.gold },
  currentAvatar: { zIndex: 2, borderWidth: 3, boxShadow: SHADOWS.glow },
});
