import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';

const LONG_PRESS_MS = 800;

function textInside(element: Element) {
  const parts = [...element.childNodes].map((node): string =>
    node instanceof Element ? ` ${textInside(node)} ` : (node.textContent ?? ''),
  );
  const isField = element instanceof HTMLInputElement || element instanceof HTMLTextAreaElement;
  return isField ? element.value : parts.join('').replace(/\s+/g, ' ').trim();
}

export type Tab = ReturnType<typeof driveTab>;

/** The acceptance driver's gestures, on one tab. */
export function driveTab(page: Page) {
  // The screens under the top one stay in the page, hidden.
  const find = (testId: string) => page.getByTestId(testId).filter({ visible: true });
  const findText = (text: string) =>
    page.getByText(text, { exact: true }).filter({ visible: true });

  return {
    page,
    find,
    tap: (testId: string) => find(testId).first().click(),
    longPress: (testId: string) => find(testId).first().click({ delay: LONG_PRESS_MS }),
    type: (testId: string, text: string) => find(testId).fill(text),
    read: (testId: string) => find(testId).first().evaluate(textInside),
    waitFor: (testId: string) => find(testId).first().waitFor(),
    waitUntilGone: (testId: string) => find(testId).first().waitFor({ state: 'detached' }),
    waitForText: (text: string) => findText(text).first().waitFor(),
    tapText: (text: string) => findText(text).first().click(),

    async catchFile(action: () => Promise<void>) {
      const [download] = await Promise.all([page.waitForEvent('download'), action()]);
      const text = await readFile(await download.path(), 'utf8');
      return { fileName: download.suggestedFilename(), text };
    },
  };
}
