import { useHomeSync } from "../Hooks/Sync/useHomeSync";
import { useNotificationSync } from "../Hooks/Sync/useNotificationSync";
import { useProfileSync } from "../Hooks/Sync/useProfileSync";
import { useSessionStage, useUserId } from "../Hooks/useSession";

function AccountSync() {
  useHomeSync();
  useNotificationSync();
  return null;
}

function UserSync() {
  useProfileSync();
  return useSessionStage() === "ready" && <AccountSync />;
}

/** Renders nothing. It runs the listeners of the signed-in user, and stops them at sign-out. */
export default function SessionSync() {
  const userId = useUserId();
  return userId && <UserSync key={userId} />;
}
