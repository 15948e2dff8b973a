import {
  emailSchema,
  nameSchema,
  noteSchema,
  paymentMethodSchema,
  validateInput,
} from "./schemas.js";

it("normalizes the case and spaces of an email address", () => {
  expect(validateInput(emailSchema, " Name@Example.com ")).toBe("name@example.com");
});

it.each(["", "name", "name@example", "a@example.com, b@example.com", "a@example.com\nBcc: b"])(
  "rejects the email address %j",
  (text) => {
    expect(() => validateInput(emailSchema, text)).toThrow(
      expect.objectContaining({ reason: "emailInvalid" }),
    );
  },
);

it.each(["جمعية", "Zoé", "=1+1", "<b>x</b>"])("keeps the name %j unchanged", (name) => {
  expect(validateInput(nameSchema, name)).toBe(name);
});

it("reduces a name to one line", () => {
  expect(validateInput(nameSchema, "  Maya\r\n  Torres\u202E ")).toBe("Maya Torres");
});

it.each([
  ["   ", "nameRequired"],
  ["\u200B", "nameRequired"],
  ["x".repeat(41), "textTooLong"],
  [42, "invalidInput"],
])("rejects the name %j with %s", (name, reason) => {
  expect(() => validateInput(nameSchema, name)).toThrow(expect.objectContaining({ reason }));
});

it("converts a blank note to null", () => {
  expect(validateInput(noteSchema, "  ")).toBeNull();
});

it("converts Arabic digits in payment details", () => {
  expect(validateInput(paymentMethodSchema, { type: "mpesa", details: "٠٧١٢" }).details).toBe(
    "0712",
  );
});

it("requires details for a payment method other than cash", () => {
  expect(() => validateInput(paymentMethodSchema, { type: "zelle", details: " " })).toThrow(
    expect.objectContaining({ reason: "paymentDetailsRequired" }),
  );
});
