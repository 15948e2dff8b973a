import { AVATAR_COLORS } from "../Theme";

export function getAvatarColor(userId) {
  const hash = [...userId].reduce(
    (sum, character) => (sum * 31 + character.codePointAt(0)) % 9973,
    0,
  );
  return AVATAR_COLORS[hash % AVATAR_COLORS.length];
}

/** Joins with a zero-width non-joiner, so that two Arabic initials do not read as a word. */
export function getInitials(displayName) {
  const words = displayName.split(" ");
  const initialWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return initialWords.map((word) => [...word][0].toUpperCase()).join("\u200C");
}
