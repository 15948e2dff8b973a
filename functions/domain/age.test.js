import { isAdult } from "./age.js";

it.each([
  ["2009-01-09", "2027-01-09", true],
  ["2009-01-09", "2027-01-08", false],
  ["2008-02-29", "2026-02-28", false],
  ["2008-02-29", "2026-03-01", true],
  ["2030-01-01", "2027-01-09", false],
  ["9999-01-01", "2027-01-09", false],
])("returns for birthDate %s on %s: %s", (birthDate, today, expected) => {
  expect(isAdult(birthDate, today)).toBe(expected);
});

it("rejects a birthDate that does not exist", () => {
  expect(() => isAdult("2001-02-30", "2027-01-09")).toThrow(
    expect.objectContaining({ reason: "birthDateInvalid" }),
  );
});
