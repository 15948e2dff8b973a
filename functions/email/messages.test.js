import { EMAIL_TYPE } from "../domain/constants.js";
import { renderPoolEmail } from "./messages.js";

function renderMessage({ type = "joinRequested", poolName = "Family Tanda", actorName = "Omar" }) {
  return renderPoolEmail({
    email: { type },
    pool: { name: poolName, amount: 10000, currency: "USD", startDate: "2027-01-12" },
    actor: actorName && { displayName: actorName },
    user: { locale: "en", country: "US" },
  });
}

it.each(Object.values(EMAIL_TYPE))("names the pool in a %s email", (type) => {
  expect(renderMessage({ type }).html).toContain("Family Tanda");
});

it("keeps non-ASCII names intact", () => {
  expect(renderMessage({ poolName: "جمعية", actorName: "Zoé" }).subject).toBe(
    "Zoé asks to join \u2068جمعية\u2069",
  );
});

it("escapes markup in the HTML part", () => {
  expect(renderMessage({ actorName: "<b>x</b>" }).html).toContain(
    "&lt;b&gt;x&lt;/b&gt; asks to join",
  );
});

it.each(["<b>x</b>", "=1+1", "{{pool}}", "$t(formerMember)", "$&"])(
  "keeps the name %s as text",
  (actorName) => {
    expect(renderMessage({ actorName }).subject).toBe(`${actorName} asks to join Family Tanda`);
  },
);

it("names a deleted actor Former member", () => {
  expect(renderMessage({ actorName: null }).subject).toBe(
    "Former member asks to join Family Tanda",
  );
});
