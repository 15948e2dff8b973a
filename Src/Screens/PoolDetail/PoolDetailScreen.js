import { POOL_STATUS } from "@rondara/functions/domain/constants";
import { memo, useCallback, useState } from "react";
import { StyleSheet } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Screen from "../../Components/Screen";
import SegmentedControl from "../../Components/SegmentedControl";
import { useHasUnreadMessages } from "../../Hooks/useChat";
import { useHasMemberTasks } from "../../Hooks/useHome";
import { useLocale } from "../../Hooks/useLocale";
import { useMembershipSync } from "../../Hooks/usePool";
import { COLORS } from "../../Theme";
import Celebration from "./Celebration";
import ChatTab from "./Chat/ChatTab";
import LogTab from "./Log/LogTab";
import DraftMembersTab from "./Members/DraftMembersTab";
import MembersTab from "./Members/MembersTab";
import PoolHeader from "./PoolHeader";
import { useRingSize } from "./PoolHero";
import PlannedRoundsTab from "./Rounds/PlannedRoundsTab";
import RoundsTab from "./Rounds/RoundsTab";
import { POOL_SHEETS } from "./Sheets/poolSheets";
import { useCollapsingHeader } from "./useCollapsingHeader";

function getTabComponents(pool) {
  return {
    rounds: pool.startedAt === null ? PlannedRoundsTab : RoundsTab,
    members: pool.status === POOL_STATUS.DRAFT ? DraftMembersTab : MembersTab,
    chat: ChatTab,
    log: LogTab,
  };
}

/** Memoized, so that opening a sheet or collapsing the header does not render the list. */
const TabContent = memo(function TabContent({ tab, ...props }) {
  const Tab = getTabComponents(props.pool)[tab];
  return <Tab {...props} />;
});

export default function PoolDetailScreen({ route: { params }, pool }) {
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  const [tab, setTab] = useState(
    params.tab ?? (pool.status === POOL_STATUS.DRAFT ? "members" : "rounds"),
  );
  const [sheet, setSheet] = useState(null);
  const openSheet = useCallback((name, props) => setSheet({ name, props }), []);
  const { isCollapsed, handleScroll, expandHeader } = useCollapsingHeader(useRingSize());
  const markerLabels = {
    members: useHasMemberTasks(pool.id) && t("pool.needsAnswer"),
    chat: useHasUnreadMessages(pool.id) && t("status.unread"),
  };
  useMembershipSync(pool);

  const OpenSheet = sheet && POOL_SHEETS[sheet.name];
  const tabOptions = Object.keys(getTabComponents(pool)).map((value) => ({
    value,
    label: t(`pool.tabs.${value}`),
    markerLabel: value !== tab && markerLabels[value],
  }));

  const changeTab = useCallback(
    (nextTab) => {
      setTab(nextTab);
      expandHeader();
    },
    [expandHeader],
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={tab === "chat"}
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      <Screen
        header={
          <PoolHeader
            pool={pool}
            isChatOpen={tab === "chat"}
            isCollapsed={isCollapsed || tab === "chat"}
            openSheet={openSheet}
          />
        }
      >
        <SegmentedControl options={tabOptions} value={tab} onChange={changeTab} />
        <TabContent
          tab={tab}
          pool={pool}
          focusedRoundIndex={params.roundIndex}
          openSheet={openSheet}
          onChangeTab={changeTab}
          onScroll={handleScroll}
        />
        <Celebration key={pool.startedAt} pool={pool} />
        {OpenSheet && (
          <OpenSheet
            {...sheet.props}
            pool={pool}
            openSheet={openSheet}
            onClose={() => setSheet(null)}
          />
        )}
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.white },
});
