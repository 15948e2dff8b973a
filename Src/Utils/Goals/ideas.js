import { addCalendarMonths } from "@rondara/functions/domain/dates";

const IDEAS = [
  { id: "trip", icon: "airplane", gradient: "sky", dollarAmount: 1200, monthCount: 6 },
  { id: "celebration", icon: "party-popper", gradient: "amber", dollarAmount: 900, monthCount: 4 },
  { id: "laptop", icon: "laptop", gradient: "violet", dollarAmount: 1000, monthCount: 5 },
  { id: "freshStart", icon: "sprout", gradient: "green", dollarAmount: 2000, monthCount: 10 },
  { id: "schoolFees", icon: "school", gradient: "teal", dollarAmount: 1200, monthCount: 8 },
  { id: "wedding", icon: "ring", gradient: "rose", dollarAmount: 3000, monthCount: 12 },
  { id: "business", icon: "storefront", gradient: "amber", dollarAmount: 2500, monthCount: 10 },
  { id: "rainyDay", icon: "umbrella", gradient: "sky", dollarAmount: 600, monthCount: 3 },
];

export function listIdeas(today) {
  return IDEAS.map((idea) => ({ ...idea, date: addCalendarMonths(today, idea.monthCount) }));
}
