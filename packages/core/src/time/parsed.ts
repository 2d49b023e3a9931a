/** What a typed text means, or a message for the field. No parser guesses. */
export type Parsed<Value> = { ok: true; value: Value } | ParseFailure;

export interface ParseFailure {
  ok: false;
  message: string;
  /** Texts that the user may have meant, each of which the same parser accepts. */
  suggestions: string[];
}

export function accept<Value>(value: Value): Parsed<Value> {
  return { ok: true, value };
}

export function refuse(message: string): ParseFailure {
  return { ok: false, message, suggestions: [] };
}

export function ask(suggestions: string[]): ParseFailure {
  return { ok: false, message: `Did you mean ${suggestions.join(' or ')}?`, suggestions };
}

/** Evens out letter case, full-width digits, and the odd spaces and marks that pasting brings. */
export function tidyTyped(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u200b-\u200f\u202a-\u202e\u2060]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}
