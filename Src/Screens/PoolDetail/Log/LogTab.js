import Card from "../../../Components/Card";
import IconTile from "../../../Components/IconTile";
import List from "../../../Components/List";
import ListRow from "../../../Components/ListRow";
import LoadingState from "../../../Components/LoadingState";
import NextPageStatus from "../../../Components/NextPageStatus";
import { useFeed } from "../../../Hooks/useFeed";
import { useLocale } from "../../../Hooks/useLocale";
import DaySeparator from "../DaySeparator";
import { describeLogEntry, LOG_APPEARANCES } from "./logDescriptions";

function LogEntryCard({ pool, entry }) {
  const localeContext = useLocale();
  const { sentence, detailLines } = describeLogEntry(entry, pool, localeContext);
  return (
    <Card>
      <ListRow
        accessible
        leading={<IconTile isRound {...LOG_APPEARANCES[entry.type]} />}
        title={sentence}
        subtitle={[...detailLines, localeContext.formatTime(entry.at)].join("\n")}
      />
    </Card>
  );
}

export default function LogTab({ pool, onScroll }) {
  const { items, olderPageTask, loadOlderPage } = useFeed(pool.id, "log");
  return (
    <List
      hasGaps
      testID="log-list"
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <>
          <DaySeparator instant={item.at} previousInstant={items[index - 1]?.at} />
          <LogEntryCard pool={pool} entry={item} />
        </>
      )}
      // Every pool has at least its "created" entry, so an empty list has not loaded.
      ListEmptyComponent={LoadingState}
      ListFooterComponent={<NextPageStatus task={olderPageTask} onRetry={loadOlderPage} />}
      onEndReached={loadOlderPage}
      onScroll={onScroll}
    />
  );
}
