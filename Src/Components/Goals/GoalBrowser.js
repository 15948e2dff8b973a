import { MAX_NAME_LENGTH } from "@rondara/functions/domain/limits";
import { useDeferredValue } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { useLocale } from "../../Hooks/useLocale";
import { useToday } from "../../Hooks/useSession";
import { useToast } from "../../Hooks/useToast";
import { SPACING } from "../../Theme";
import { listIdeas } from "../../Utils/Goals/ideas";
import { planTermsForGoal } from "../../Utils/Goals/planning";
import Caption from "../Caption";
import ScrollBody from "../ScrollBody";
import EventCalendar from "./EventCalendar";
import IdeaCard from "./IdeaCard";

const VISIBLE_CARD_COUNT = 2;

/** Ideas and the calendar. `onChoose` receives the terms suggested for the chosen goal. */
export default function GoalBrowser({ currency, onChoose }) {
  const { t, formatDate } = useLocale();
  const { showFailure } = useToast();
  const today = useToday();
  const ideas = listIdeas(today);
  // The frame that answers a tap renders only the visible cards.
  const renderedCardCount = useDeferredValue(ideas.length, VISIBLE_CARD_COUNT);

  function chooseGoal(goal) {
    const terms = planTermsForGoal(goal, { today, currency });
    if (!terms) {
      showFailure(t("ideas.tooNear"));
      return;
    }
    const name = goal.name.slice(0, MAX_NAME_LENGTH);
    onChoose({
      ...terms,
      name,
      goal: t("ideas.goal", { name, date: formatDate(goal.date, "long") }),
    });
  }

  return (
    <ScrollBody>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.carousel}
        contentContainerStyle={styles.cards}
      >
        {ideas.slice(0, renderedCardCount).map((idea) => (
          <IdeaCard key={idea.id} idea={idea} currency={currency} onChoose={chooseGoal} />
        ))}
      </ScrollView>
      <EventCalendar onChoose={chooseGoal} />
      <Caption isCentered>{t("calendar.credit")}</Caption>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  carousel: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -SPACING.gutter,
    marginVertical: -SPACING.md,
  },
  cards: { gap: SPACING.md, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.md },
});
