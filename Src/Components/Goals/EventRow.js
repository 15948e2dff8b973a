import { countDaysBetween } from "@rondara/functions/domain/dates";

import { useLocale } from "../../Hooks/useLocale";
import { useToday } from "../../Hooks/useSession";
import Button from "../Button";
import ListRow from "../ListRow";

const EVENT_DOLLAR_AMOUNT = 600;

function describeDistance(dayCount, t) {
  if (dayCount < 0) return null;
  if (dayCount === 0) return t("time.today");
  if (dayCount < 14) return t("time.inDays", { count: dayCount });
  if (dayCount < 120) return t("time.inWeeks", { count: Math.floor(dayCount / 7) });
  return t("time.inMonths", { count: Math.round(dayCount / 30.4) });
}

export default function EventRow({ event, onChoose }) {
  const { t, formatDate, joinPhrases } = useLocale();
  const { icon, name, isApproximate } = event;
  const dayCount = countDaysBetween(useToday(), event.date);
  const date = formatDate(event.date);

  const chooseButton = dayCount >= 0 && (
    <Button
      variant="link"
      label={t("ideas.use")}
      aria-label={t("ideas.useNamed", { name })}
      onPress={() => onChoose({ ...event, dollarAmount: EVENT_DOLLAR_AMOUNT })}
    />
  );

  return (
    <ListRow
      icon={icon}
      tone="cream"
      title={name}
      subtitle={joinPhrases(
        isApproximate ? t("calendar.about", { date }) : date,
        describeDistance(dayCount, t),
      )}
      badge={chooseButton}
    />
  );
}
