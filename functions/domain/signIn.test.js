import { parseSignInCode } from "./signIn.js";

it.each(["123456", "١٢٣٤٥٦", "123 456", " 123-456\n"])("reads %j as 123456", (text) => {
  expect(parseSignInCode(text)).toBe("123456");
});

it.each(["", "12345", "1234567"])("rejects %j", (text) => {
  expect(() => parseSignInCode(text)).toThrow(
    expect.objectContaining({ reason: "signInCodeMalformed" }),
  );
});
