import { getBaseNumber } from "./address-tokens";
import type { PlaceRepository } from "./place-repository";

const LATIN_LETTERS = "abcdefghijklmnopqrstuvwxyz";
const CORRECTABLE_WORD_PATTERN = /^\p{L}{2,30}$/u;
const MAX_CORRECTED_WORD_COUNT = 8;

/** The possible corrections of each word of a query. */
export type Corrections = ReadonlyMap<string, string[]>;

/** Returns every string that is one insertion, deletion, substitution or transposition away from `word`. */
function listSingleEdits(word: string): string[] {
  const characters = [...word];
  const alphabet = new Set([...LATIN_LETTERS, ...characters]);
  const edits = new Set<string>();
  for (let index = 0; index <= characters.length; index += 1) {
    const head = characters.slice(0, index).join("");
    const [current = "", next = "", ...rest] = characters.slice(index);
    const tail = rest.join("");
    edits.add(head + next + tail);
    edits.add(head + next + current + tail);
    for (const letter of alphabet) {
      edits.add(head + letter + next + tail);
      edits.add(head + letter + current + next + tail);
    }
  }
  edits.delete(word);
  return [...edits];
}

async function listCorrections(repository: PlaceRepository, word: string): Promise<string[]> {
  // Other digits would be another address, so a mistyped ordinal such as "39toh" is only reduced to its number.
  if (/\d/.test(word)) return [getBaseNumber(word)];
  return CORRECTABLE_WORD_PATTERN.test(word) ? repository.filterKnownPrefixes(listSingleEdits(word)) : [];
}

export async function findCorrections(repository: PlaceRepository, words: readonly string[]): Promise<Corrections> {
  const entries = [...new Set(words)]
    .slice(0, MAX_CORRECTED_WORD_COUNT)
    .map(async (word) => [word, await listCorrections(repository, word)] as const);
  return new Map(await Promise.all(entries));
}
