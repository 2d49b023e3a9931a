const MOST_LISTED = 10;

export function quoteAll(names: string[]): string {
  return [...new Set(names)].map((name) => JSON.stringify(name)).join(', ');
}

/** One remark about many places, or none when there are none. */
export function remarkOn(subject: string, places: string[]): string[] {
  if (places.length === 0) return [];
  const rest = places.length > MOST_LISTED ? ` and ${places.length - MOST_LISTED} more` : '';
  return [`${subject}: ${places.slice(0, MOST_LISTED).join(', ')}${rest}.`];
}

export function remarkOnRows(subject: string, rows: { rowNumber: number }[]): string[] {
  return remarkOn(
    subject,
    rows.map(({ rowNumber }) => `row ${rowNumber}`),
  );
}
