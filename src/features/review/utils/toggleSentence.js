/** Appends `sentence` to `note`, or removes it when `note` already holds it. */
export function toggleSentence(note, sentence) {
  const parts = note.includes(sentence)
    ? note.split(sentence)
    : [note, sentence];
  return parts
    .map(part => part.trim())
    .filter(Boolean)
    .join(' ');
}
