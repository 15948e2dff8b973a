import { execFileSync } from "node:child_process";

import { addCalendarDays } from "@rondara/functions/domain/dates";

import { createFakePushGateway } from "../../../dev/fakePush";
import { planReminders, reconcileReminders } from "./reminderNotifications";

const NOW = new Date("2027-03-01T12:00").getTime();

const buildShare = (dueDate, status = "pending") => ({
  round: { dueDate },
  contribution: { status },
});

function listReminderTimes(shares, reminderLeadDays = 2) {
  return planReminders({ shares, reminderLeadDays, now: NOW }).map(
    ({ fireAt }) => new Date(fireAt),
  );
}

/** A process has one time zone, so the device's clock rules run in a child process. */
function listSlotTimesInZone(dueDate, timeZone) {
  const script = `
    import { getLocalInstant } from "@rondara/functions/domain/dates";
    import { listReminderSlots } from "@rondara/functions/domain/reminders";
    const slots = listReminderSlots("${dueDate}", getLocalInstant);
    console.log(JSON.stringify(slots.map(({ fireAt }) => new Date(fireAt).toISOString().slice(5, 16))));`;
  return JSON.parse(
    execFileSync(process.execPath, ["--input-type=module", "--eval", script], {
      env: { TZ: timeZone },
    }),
  );
}

// Daylight saving time starts on 14 March in Los Angeles, and ends on 4 April in Auckland.
it.each([
  ["America/Los_Angeles", "2027-03-15", ["03-13T17:00", "03-14T16:00", "03-15T16:00"]],
  ["Asia/Kolkata", "2027-03-15", ["03-13T03:30", "03-14T03:30", "03-15T03:30"]],
  ["Pacific/Auckland", "2027-04-05", ["04-02T20:00", "04-03T21:00", "04-04T21:00"]],
])("fires at 09:00 in %s for a share due %s", (timeZone, dueDate, expectedUtcTimes) => {
  expect(listSlotTimesInZone(dueDate, timeZone)).toEqual(expectedUtcTimes);
});

it("plans only the due day for a lead of 0", () => {
  expect(listReminderTimes([buildShare("2027-03-15")], 0)).toEqual([new Date("2027-03-15T09:00")]);
});

it("skips a reminder whose time has passed", () => {
  expect(listReminderTimes([buildShare("2027-03-03")])).toEqual([new Date("2027-03-03T09:00")]);
});

it.each(["sent", "confirmed", "paper"])("plans nothing for a %s share", (status) => {
  expect(listReminderTimes([buildShare("2027-03-15", status)])).toEqual([]);
});

it("plans only the soonest 60", () => {
  const shares = Array.from({ length: 90 }, (_, index) =>
    buildShare(addCalendarDays("2027-06-29", -index)),
  );

  const times = listReminderTimes(shares, 0);

  expect([times.length, times[0]]).toEqual([60, new Date("2027-04-01T09:00")]);
});

it("does not schedule an unchanged reminder again", async () => {
  const pushGateway = createFakePushGateway();
  const schedule = jest.spyOn(pushGateway, "schedule");
  const notifications = [{ id: "reminder", fireAt: NOW, title: "Title", body: "Body" }];

  await Promise.all([
    reconcileReminders(pushGateway, notifications),
    reconcileReminders(pushGateway, notifications),
  ]);

  expect(schedule).toHaveBeenCalledTimes(1);
});
