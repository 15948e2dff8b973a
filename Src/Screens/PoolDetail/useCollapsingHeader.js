import { useCallback, useState } from "react";

const COLLAPSE_OFFSET = 24;

/** Collapses a header part of `collapsibleHeight` on scroll, and expands it at the top. */
export function useCollapsingHeader(collapsibleHeight) {
  const [isCollapsed, setIsCollapsed] = useState(false);

  const handleScroll = useCallback(
    ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
      // A list that fitted after the collapse would jump to the top and expand the header again.
      const staysScrollable =
        contentSize.height - layoutMeasurement.height > collapsibleHeight + COLLAPSE_OFFSET;
      if (contentOffset.y <= 0) setIsCollapsed(false);
      if (contentOffset.y > COLLAPSE_OFFSET && staysScrollable) setIsCollapsed(true);
    },
    [collapsibleHeight],
  );

  const expandHeader = useCallback(() => setIsCollapsed(false), []);

  return { isCollapsed, handleScroll, expandHeader };
}
