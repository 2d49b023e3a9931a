// eslint-disable-next-line no-control-regex -- these are what it removes
const CONTROL_CHARACTERS = /[\u0000-\u0008\u000b-\u001f\u007f-\u009f]/g;
const SURROGATES = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;

/** Whether PostgreSQL and UTF-8 can hold the text as it is: no NUL, and no half of an emoji. */
export function isStorableText(text: string): boolean {
  return storable(text) === text;
}

/** For notes: storable, trimmed and cut to length, with its line breaks kept. */
export function cleanText(text: string, maxLength: number): string {
  const whole = storable(text.replace(/\r\n?/g, '\n')).trim();
  // The cut itself may halve an emoji.
  return storable(whole.slice(0, maxLength)).trimEnd();
}

/** For names: as `cleanText`, on one line. */
export function cleanLine(text: string, maxLength: number): string {
  return cleanText(storable(text.replace(/\s/g, ' ')).replace(/ +/g, ' '), maxLength);
}

function storable(text: string): string {
  return text
    .replace(SURROGATES, (match) => (match.length === 2 ? match : ''))
    .replace(CONTROL_CHARACTERS, '');
}
