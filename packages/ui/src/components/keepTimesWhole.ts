const NO_BREAK_SPACE = '\u00a0';

/** `Sat 14:32`, `1 h 13 min`, `45 min`, `2 h`, and a distance or a height with its unit. */
const FIGURE = /\b[A-Z][a-z]{2} \d\d:\d\d|\d (?:h \d+ min|min|h|mi|km|ft|m)\b/g;

/** A clock time that fills a narrow cell by itself keeps its space, or it would break mid-figure. */
export function keepTimesWhole(text: string): string {
  return text.replace(FIGURE, (figure) =>
    figure === text ? figure : figure.replaceAll(' ', NO_BREAK_SPACE),
  );
}
