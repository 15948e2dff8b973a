import { REPORT_STATUS } from "@rondara/functions/domain/constants";
import { useState } from "react";

import Button from "../../Components/Button";
import EmptyState from "../../Components/EmptyState";
import Header from "../../Components/Header";
import IconButton from "../../Components/IconButton";
import List from "../../Components/List";
import LoadingState from "../../Components/LoadingState";
import NextPageStatus from "../../Components/NextPageStatus";
import Screen from "../../Components/Screen";
import SegmentedControl from "../../Components/SegmentedControl";
import { useLocale } from "../../Hooks/useLocale";
import { useReports } from "../../Hooks/useModeration";
import ReportCard from "./ReportCard";

function ReportList({ status }) {
  const { t } = useLocale();
  const { reports, pageTask, loadNextPage, replaceReport } = useReports(status);
  const emptyState = (
    <EmptyState
      icon="shield-check-outline"
      title={t("moderation.emptyTitle")}
      message={t(`moderation.empty.${status}`)}
    />
  );
  const loadingState = pageTask.error ? (
    <EmptyState
      icon="cloud-alert-outline"
      tone="danger"
      title={t("recovery.title")}
      message={pageTask.errorMessage}
    >
      <Button requiresNetwork label={t("common.tryAgain")} onPress={loadNextPage} />
    </EmptyState>
  ) : (
    <LoadingState />
  );

  return (
    <List
      hasGaps
      data={reports}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <ReportCard report={item} onDecided={replaceReport} />}
      ListEmptyComponent={reports ? emptyState : loadingState}
      ListFooterComponent={reports && <NextPageStatus task={pageTask} onRetry={loadNextPage} />}
      onEndReached={() => reports && loadNextPage()}
    />
  );
}

export default function ReportsScreen() {
  const { t } = useLocale();
  const [status, setStatus] = useState(REPORT_STATUS.OPEN);
  const [refreshCount, setRefreshCount] = useState(0);
  const refreshButton = (
    <IconButton
      icon="refresh"
      label={t("moderation.refresh")}
      onPress={() => setRefreshCount(refreshCount + 1)}
    />
  );

  return (
    <Screen header={<Header title={t("moderation.title")} action={refreshButton} />}>
      <SegmentedControl
        options={Object.values(REPORT_STATUS).map((value) => ({
          value,
          label: t(`moderation.statuses.${value}`),
        }))}
        value={status}
        onChange={setStatus}
      />
      <ReportList key={`${status}-${refreshCount}`} status={status} />
    </Screen>
  );
}
