/** The words of JavaScript engines', SQLite's and our own errors. None of them names anybody. */
const SAFE_WORDS = new Set(
  `a aborted access action already an and answer answered are argument array at be been before body
  call called can cannot catalog change check child closed column command commit component constraint
  constructor convert could course database date defined depth destructure device did disk does
  dynamically end error exceeded exist exists expected failed fetch field file for foreign found from
  full function has have hook hooks http image imported in index initialization input internal invalid
  is it iterable json key length load locked malformed maximum memory minified missing module must
  native navigation no not null number object of on open operation or out parse plan position promise
  properties property quota race range react read reading record refused rejected rejection render
  reply request required rollback save saved server set size sql sqlite stack station status storage
  string such sync syntax table the this time timed to token too transaction type unable undefined
  unexpected unique unknown update valid value was while with write`.split(/\s+/),
);

/** An HTTP status, or one of React's or SQLite's error numbers. */
const ERROR_NUMBER = /^\d{1,3}$/;
const SQLITE_CODE = /^SQLITE_[A-Z_]+$/;
const SURROUNDING_PUNCTUATION = /^[("'#]+|[)"'.,:;]+$/g;
const MAX_LENGTH = 300;

function isSafe(token: string): boolean {
  const word = token.replace(SURROUNDING_PUNCTUATION, '');
  return SAFE_WORDS.has(word.toLowerCase()) || ERROR_NUMBER.test(word) || SQLITE_CODE.test(word);
}

/** No pattern can find a person's name in a message, so only words known to be safe are kept. */
export function scrubMessage(message: string): string {
  return message
    .slice(0, MAX_LENGTH)
    .split(/\s+/)
    .map((token) => (isSafe(token) ? token : '…'))
    .join(' ')
    .replace(/…( …)+/g, '…');
}
