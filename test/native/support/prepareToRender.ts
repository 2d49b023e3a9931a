import { accountScreens, publicScreens } from '@pace/ui/navigation/screens';

/** With an empty cache, Jest compiles most of React Native here. */
export const PREPARING_TIMEOUT_MS = 600_000;

export async function prepareToRender() {
  // The server and the timers are real, so updates come when they will, as on a phone.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  // Otherwise Jest would compile each screen while a test is waiting for it.
  await Promise.all([...accountScreens, ...publicScreens].map(({ preload }) => preload()));
}
