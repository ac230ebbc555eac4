/**
 * Text that a spreadsheet would evaluate as a formula, or convert to a number or a date and so lose a leading zero.
 * A short whole number survives as it is. Leading apostrophes match too, which makes escaping reversible.
 */
const UNSAFE_TEXT_PATTERN = /^'*(?:[=+\-@\t\r]|(?![1-9]\d{0,5}$)[\d(][\d\s().,:/%eE+-]*$)/;

/** Returns `text` in a form that stays text in a spreadsheet. */
export function escapeText(text: string): string {
  return UNSAFE_TEXT_PATTERN.test(text) ? `'${text}` : text;
}

/** The inverse of `escapeText`. */
export function unescapeText(cell: string): string {
  return cell.startsWith("'") && UNSAFE_TEXT_PATTERN.test(cell) ? cell.slice(1) : cell;
}
