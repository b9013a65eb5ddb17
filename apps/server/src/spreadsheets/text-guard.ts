// Excel runs a CSV cell that starts with one of these, but not after an apostrophe. Text that already has
// apostrophes there gets one more, so that taking one off always gives back what was typed.
const FORMULA_START = /^'*[=+\-@＝＋－＠]/;

export function guardText(text: string): string {
  return FORMULA_START.test(text) ? `'${text}` : text;
}

export function unguardText(text: string): string {
  return text.startsWith("'") && FORMULA_START.test(text) ? text.slice(1) : text;
}
