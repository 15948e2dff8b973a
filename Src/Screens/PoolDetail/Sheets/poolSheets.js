import SendShareSheet from "../../../Components/Payments/SendShareSheet";
import BlockUserSheet from "./BlockUserSheet";
import CancelPoolSheet from "./CancelPoolSheet";
import CompletePoolSheet from "./CompletePoolSheet";
import DisputeSheet from "./DisputeSheet";
import DrawOrderSheet from "./DrawOrderSheet";
import InviteSheet from "./InviteSheet";
import LeavePoolSheet from "./LeavePoolSheet";
import MessageMenuSheet from "./MessageMenuSheet";
import PoolMenuSheet from "./PoolMenuSheet";
import RemoveMemberSheet from "./RemoveMemberSheet";
import RepeatPoolSheet from "./RepeatPoolSheet";
import ReportMessageSheet from "./ReportMessageSheet";
import RequestSwapSheet from "./RequestSwapSheet";
import StartPoolSheet from "./StartPoolSheet";
import StatementSheet from "./StatementSheet";
import TermsSheet from "./TermsSheet";

/** The sheets of `openSheet(name, props)`. Each also receives `pool`, `openSheet` and `onClose`. */
export const POOL_SHEETS = {
  blockUser: BlockUserSheet,
  cancelPool: CancelPoolSheet,
  completePool: CompletePoolSheet,
  dispute: DisputeSheet,
  drawOrder: DrawOrderSheet,
  invite: InviteSheet,
  leavePool: LeavePoolSheet,
  menu: PoolMenuSheet,
  messageMenu: MessageMenuSheet,
  removeMember: RemoveMemberSheet,
  repeatPool: RepeatPoolSheet,
  reportMessage: ReportMessageSheet,
  requestSwap: RequestSwapSheet,
  send: SendShareSheet,
  startPool: StartPoolSheet,
  statement: StatementSheet,
  terms: TermsSheet,
};
