import assert from 'node:assert/strict';
import { fireEvent, screen, within } from '@testing-library/react-native/pure';
import { eventually } from '../../acceptance/eventually';

function textInside({ children }: typeof screen.root): string {
  const parts = children.map((child) =>
    typeof child === 'string' ? child : ` ${textInside(child)} `,
  );
  return parts.join('').replace(/\s+/g, ' ').trim();
}

const TEXT_VIEWS = ['Text', 'TextInput'];

/** A browser shows text anywhere; a phone refuses it outside a `Text`. */
export function assertNoBareText(tree: ReturnType<typeof screen.toJSON> = screen.toJSON()) {
  for (const { type, children } of [tree ?? []].flat()) {
    for (const child of children ?? []) {
      if (typeof child !== 'string') assertNoBareText(child);
      else assert.ok(TEXT_VIEWS.includes(type), `"${child}" lies in a ${type}`);
    }
  }
}

/** The acceptance driver's gestures, inside the rendered view with this test id. */
export function gesturesIn(frameId: string) {
  const frame = screen.getByTestId(frameId);
  // Queries skip the screens under the top one, which are hidden from accessibility.
  const findAll = (testId: string) => within(frame).queryAllByTestId(testId);
  const find = (testId: string) =>
    findAll(testId)[0] ?? assert.fail(`${testId} is not on the screen`);

  const findEnabled = (testId: string) =>
    eventually(async () => {
      const element = find(testId);
      assert.ok(!element.props.accessibilityState?.disabled, `${testId} is disabled`);
      assertNoBareText();
      return element;
    });

  return {
    tap: async (testId: string) => void fireEvent.press(await findEnabled(testId)),
    longPress: async (testId: string) => void fireEvent(await findEnabled(testId), 'longPress'),
    type: async (testId: string, text: string) =>
      void fireEvent.changeText(await findEnabled(testId), text),
    read: (testId: string) => eventually(async () => textInside(find(testId))),
    waitFor: (testId: string) => eventually(async () => void find(testId)),
    waitUntilGone: (testId: string) =>
      eventually(async () => assert.ok(findAll(testId).length === 0, `${testId} is still there`)),
  };
}
