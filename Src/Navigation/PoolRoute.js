import { useOwnMembership, usePool } from "../Hooks/usePool";
import ApplicationScreen from "../Screens/Application/ApplicationScreen";
import PoolUnavailableScreen from "../Screens/PoolUnavailable/PoolUnavailableScreen";

/**
 * Renders `component` with the pool of `route.params.poolId`. A user who is not a member sees the
 * state of their request instead, so an approval or a removal changes the open screen.
 */
export default function PoolRoute({ component: Component, ...props }) {
  const { poolId } = props.route.params;
  const pool = usePool(poolId);
  const membership = useOwnMembership(poolId);

  if (pool) return <Component {...props} pool={pool} />;
  if (membership?.preview) return <ApplicationScreen {...props} membership={membership} />;
  return <PoolUnavailableScreen {...props} />;
}
