import assert from 'node:assert/strict';
import { by, element, expect, waitFor } from 'detox';
import { eventually } from '../acceptance/eventually';

const TIMEOUT_MS = 30_000;
const SCROLL_POINTS = 250;
/** A swipe that starts at an edge would meet the keyboard, a footer or the system's gestures. */
const MIDDLE = 0.5;

const first = (testId: string) => element(by.id(testId)).atIndex(0);

async function attributesOf(matcher: Detox.NativeMatcher) {
  const found = await element(matcher).getAttributes();
  return 'elements' in found ? found.elements : [found];
}

const succeeds = (step: Promise<unknown>) =>
  step.then(
    () => true,
    () => false,
  );
const isVisible = (testId: string) => succeeds(expect(first(testId)).toBeVisible());

/** An open dialog's content, or else the screen's. */
async function findScroller() {
  const hasDialog = await succeeds(expect(first('dialog.scroll')).toExist());
  return by.id(hasDialog ? 'dialog.scroll' : /^.+\.scroll$/);
}

async function reveal(testId: string) {
  if (await isVisible(testId)) return;
  const scroller = await findScroller();
  await element(scroller).scrollTo('top', MIDDLE, MIDDLE);
  await waitFor(first(testId))
    .toBeVisible()
    .whileElement(scroller)
    .scroll(SCROLL_POINTS, 'down', MIDDLE, MIDDLE);
}

function actOn(testId: string, action: (target: Detox.NativeElement) => Promise<void>) {
  return eventually(async () => {
    const [target] = await attributesOf(by.id(testId));
    assert.ok(target?.enabled, `${testId} is disabled`);
    await reveal(testId);
    await action(first(testId));
  }, TIMEOUT_MS);
}

async function readText(testId: string) {
  const [target] = await attributesOf(by.id(testId));
  if (target?.text) return target.text;
  const inside = await attributesOf(by.type('text').withAncestor(by.id(testId))).catch(() => []);
  return inside.map(({ text, label }) => text ?? label).join(' ') || (target?.label ?? '');
}

/** The acceptance driver's gestures, on a simulator or an emulator. */
export const gestures = {
  tap: (testId: string) => actOn(testId, (target) => target.tap()),
  longPress: (testId: string) => actOn(testId, (target) => target.longPress(1000)),
  type: (testId: string, text: string) => actOn(testId, (target) => target.replaceText(text)),
  read: (testId: string) =>
    eventually(async () => (await readText(testId)).replace(/\s+/g, ' ').trim(), TIMEOUT_MS),
  waitFor: (testId: string) => waitFor(first(testId)).toExist().withTimeout(TIMEOUT_MS),
  waitUntilGone: (testId: string) =>
    waitFor(element(by.id(testId)))
      .not.toExist()
      .withTimeout(TIMEOUT_MS),
};
