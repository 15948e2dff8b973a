import { parseInviteCode } from "./inviteCode.js";

it.each([
  ["k7m2 qx9p", "K7M2QX9P"],
  ["K7M2-QX9P", "K7M2QX9P"],
  ["K٧M٢QX٩P", "K7M2QX9P"],
  ["https://invite.example.com/join/K7M2QX9P", "K7M2QX9P"],
  ["Join us! https://invite.example.com/join/k7m2qx9p?source=chat", "K7M2QX9P"],
  ["oil2qx9p", "0112QX9P"],
])("reads %j as %s", (text, expected) => {
  expect(parseInviteCode(text)).toBe(expected);
});

it.each(["", "K7M2QX9", "K7M2QX9PP", "K7M2QX9U", "K7M2/X9P"])("rejects %j", (text) => {
  expect(() => parseInviteCode(text)).toThrow(
    expect.objectContaining({ reason: "inviteCodeMalformed" }),
  );
});
