import type { PlaceRepository } from "./place-repository";

const LATIN_LETTERS = "abcdefghijklmnopqrstuvwxyz";
/** A number one edit away is another address, so only words of letters are corrected. */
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

export async function findCorrections(repository: PlaceRepository, words: readonly string[]): Promise<Corrections> {
  const correctableWords = [...new Set(words)]
    .filter((word) => CORRECTABLE_WORD_PATTERN.test(word))
    .slice(0, MAX_CORRECTED_WORD_COUNT);
  const entries = correctableWords.map(
    async (word) => [word, await repository.filterKnownPrefixes(listSingleEdits(word))] as const,
  );
  return new Map(await Promise.all(entries));
}
