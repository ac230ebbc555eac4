/** Replaces each run of white space and line breaks in `text` with one space, and trims it. */
export function toSingleLine(text: string): string {
  return text.replace(/[\s\u0085]+/g, " ").trim();
}
