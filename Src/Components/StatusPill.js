import { useLocale } from "../Hooks/useLocale";
import Pill from "./Pill";

const APPEARANCES = {
  pending: { icon: "clock-outline", tone: "neutral" },
  queued: { icon: "cloud-upload-outline", tone: "warning" },
  sent: { icon: "send", tone: "info" },
  confirmed: { icon: "check-circle", tone: "success" },
  disputed: { icon: "close-circle", tone: "danger" },
  overdue: { icon: "alert-circle", tone: "danger" },
  paper: { icon: "notebook-outline", tone: "neutral" },
  upcoming: { icon: "calendar-blank-outline", tone: "neutral" },
  open: { icon: "progress-clock", tone: "info" },
  settled: { icon: "check-all", tone: "success" },
  draft: { icon: "pencil-outline", tone: "warning" },
  completed: { icon: "check-decagram", tone: "success" },
  cancelled: { icon: "cancel", tone: "neutral" },
  captain: { icon: "star", tone: "gold" },
  member: { icon: "account", tone: "navy" },
  yourTurn: { icon: "hand-coin", tone: "success" },
  unread: { icon: "message-text", tone: "info" },
};

export default function StatusPill({ status }) {
  const { t } = useLocale();
  return <Pill label={t(`status.${status}`)} {...APPEARANCES[status]} />;
}
