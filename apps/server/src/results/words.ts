import { foldText } from '@pace/core/text/fold';
import type { Gender } from './types';

export type Status = 'finished' | 'dropped' | 'neverStarted';

const LONGEST_PHRASE = 250;

const STATUS_WORDS: [Status, RegExp][] = [
  [
    'neverStarted',
    /^(dns|ns|np|(did not|didnt|not|never|non) ?(start|partant)\w*|no ?show|scratch(ed)?)\b/,
  ],
  [
    'dropped',
    /^(dnf|ds?q|disq\w*|drop\w*|(did not|didnt|not|non|un) ?finish\w*|ret|rtd|retired|abandon\w*|abd|withdr\w+|wd|pulled|stopped|otl|timed? ?out|over ?time|hors delai|((missed|over) )?cut( ?off)?)\b/,
  ],
  ['finished', /^(finish(ed|er)?|fin|f|ok|completed?|official)\b/],
];

/** Also the start of a category, such as "Male, 37" or "F40-49". */
const GENDER_WORDS: [Gender, RegExp][] = [
  ['F', /^(f|w|female|wom[ae]n|femme)(?![a-z])/],
  ['M', /^(m|h|male|m[ae]n|homme)(?![a-z])/],
  ['X', /^(x|nb|non ?binary)(?![a-z])/],
];

/** Lower-case words parted by single spaces, with no accents or punctuation. */
export function toWords(text = ''): string {
  return foldText(text.slice(0, LONGEST_PHRASE))
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

function lookUp<T>(vocabulary: [T, RegExp][], cell = ''): T | null {
  if (!/[a-z]/i.test(cell)) return null;
  const words = toWords(cell.replaceAll('.', ''));
  return vocabulary.find(([, pattern]) => pattern.test(words))?.[0] ?? null;
}

export function parseStatus(cell?: string): Status | null {
  return lookUp(STATUS_WORDS, cell);
}

export function parseGender(cell?: string): Gender | null {
  return lookUp(GENDER_WORDS, cell);
}
