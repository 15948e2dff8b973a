import { useUserId } from "../../Hooks/useSession";
import TurnRing from "./TurnRing";

export default function PoolRing({ pool, ...ringProps }) {
  const ownUserId = useUserId();
  const seats = pool.memberIds.map((userId) => ({
    userId,
    displayName: pool.displayNames[userId],
    isSelf: userId === ownUserId,
  }));
  return <TurnRing seats={seats} {...ringProps} />;
}
