import { screen, waitFor } from "@testing-library/react-native";

export async function expectText(text) {
  const [element] = await screen.findAllByText(text);
  expect(element).toBeOnTheScreen();
}

export function expectNoText(text) {
  return waitFor(() => expect(screen.queryAllByText(text)).toHaveLength(0));
}

/** Asserts on the whole text of the last pressable row or card that contains `name`. */
export function expectRowText(name, text) {
  return waitFor(() =>
    expect(screen.getAllByRole("button", { name }).at(-1)).toHaveTextContent(text),
  );
}

/** Polls `readDocument` until the server's document has `expectedFields`. */
export function expectStoredFields(readDocument, expectedFields) {
  return waitFor(async () => expect(await readDocument()).toMatchObject(expectedFields));
}
