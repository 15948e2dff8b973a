import { useState } from "react";
import { StyleSheet } from "react-native";

import Banner from "../../Components/Banner";
import BottomBar from "../../Components/BottomBar";
import Button from "../../Components/Button";
import List from "../../Components/List";
import LoadingState from "../../Components/LoadingState";
import SendShareSheet from "../../Components/Payments/SendShareSheet";
import Screen from "../../Components/Screen";
import ScrollBody from "../../Components/ScrollBody";
import SectionTitle from "../../Components/SectionTitle";
import { useExternalNavigation } from "../../Hooks/Sync/useExternalNavigation";
import { useDependencies } from "../../Hooks/useDependencies";
import { useAreNotificationsOff, useHasLoadedHome, useHome } from "../../Hooks/useHome";
import { useLocale } from "../../Hooks/useLocale";
import { usePendingInvite } from "../../Hooks/usePendingInvite";
import { usePool } from "../../Hooks/usePool";
import { SPACING } from "../../Theme";
import EmptyHome from "./EmptyHome";
import HomeHeader from "./HomeHeader";
import { buildHomeItems } from "./homeItems";
import InviteCard from "./InviteCard";
import PoolCard from "./PoolCard";
import TaskCard from "./TaskCard";

function NotificationsBanner() {
  const { links } = useDependencies();
  const { t } = useLocale();
  if (!useAreNotificationsOff()) return null;
  return (
    <Banner icon="bell-off-outline" message={t("home.notificationsOff")} style={styles.banner}>
      <Button
        variant="link"
        label={t("navigation.settings")}
        aria-label={t("home.openSystemSettings")}
        onPress={() => links.openSettings()}
      />
    </Banner>
  );
}

function HomeItem({ item, onSend }) {
  const { t } = useLocale();
  if (item.type === "title") return <SectionTitle title={t(item.titleKey)} />;
  if (item.type === "task") return <TaskCard task={item.task} />;
  if (item.type === "invite") return <InviteCard membership={item.membership} code={item.code} />;
  return <PoolCard pool={item.pool} onSend={onSend} />;
}

function HomeBody({ onSend }) {
  const { t } = useLocale();
  const home = useHome();
  const items = buildHomeItems({ ...home, ...usePendingInvite() });
  const listFooter = (
    <>
      {!items.some(({ type }) => type === "pool") && <EmptyHome />}
      {home.mayHaveOlderPools && (
        <Button
          requiresNetwork
          variant="link"
          icon="history"
          label={t("home.showOlder")}
          onPress={home.loadOlderPools}
        />
      )}
    </>
  );

  if (items.length === 0) return <ScrollBody isCentered>{listFooter}</ScrollBody>;
  return (
    <List
      hasGaps
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={({ item }) => <HomeItem item={item} onSend={onSend} />}
      ListHeaderComponent={NotificationsBanner}
      ListFooterComponent={listFooter}
    />
  );
}

export default function HomeScreen() {
  const hasLoaded = useHasLoadedHome();
  const [contributionToSend, setContributionToSend] = useState(null);
  const poolToPay = usePool(contributionToSend?.poolId);
  useExternalNavigation();

  return (
    <Screen header={<HomeHeader />}>
      {hasLoaded ? (
        <HomeBody onSend={setContributionToSend} />
      ) : (
        <ScrollBody>
          <LoadingState />
        </ScrollBody>
      )}
      <BottomBar />
      {poolToPay && (
        <SendShareSheet
          pool={poolToPay}
          contribution={contributionToSend}
          onClose={() => setContributionToSend(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: SPACING.md },
});
