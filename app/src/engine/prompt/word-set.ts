/** Builds a set from whitespace-separated words, which keeps long vocabularies compact. */
export function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}
