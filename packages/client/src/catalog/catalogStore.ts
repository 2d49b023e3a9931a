import { findListing } from '@pace/core/catalog/browse';
import type { CatalogIndex, CourseData } from '@pace/core/catalog/types';
import type { CourseHistory } from '@pace/core/forecast/types';
import { atom, type Atom, type PrimitiveAtom } from 'jotai/vanilla';
import { ServerError } from '../http/errors';
import type { HttpLink } from '../http/request';
import { keepFresh, oneAtATime } from '../keepFresh';
import type { Loadable } from '../loadable';
import { perKey } from '../perKey';
import type { Platform } from '../platform/platform';
import type { Store } from '../store';
import { createCatalogSource } from './catalogSource';

/** Each atom shows what the device has at once, and asks the server only while it is watched. */
export interface CatalogStore {
  indexAtom: Atom<Loadable<CatalogIndex>>;
  courseAtom(slug: string): Atom<Loadable<CourseData>>;
  /** For forecasts. `null` until it has loaded, and for a course that the device has never seen. */
  historyAtom(slug: string): Atom<CourseHistory | null>;
  /** Never waits for the network. */
  loadHistory(slug: string): Promise<CourseHistory | null>;
  close(): Promise<void>;
}

export function createCatalogStore(
  platform: HttpLink & Pick<Platform, 'sql' | 'network' | 'bundledCatalog'>,
  store: Store,
): CatalogStore {
  const source = createCatalogSource(platform);

  /** Shows the device's copy, then lets `update` replace it. A failure shows only without one. */
  function localFirstAtom<Value>(
    read: () => Promise<Value | null>,
    update: (held: Value | null) => Promise<Value | null>,
  ): PrimitiveAtom<Loadable<Value>> {
    const state = atom<Loadable<Value>>({ state: 'loading' });
    const refresh = oneAtATime(async () => {
      const shown = store.get(state);
      const held = shown.state === 'ready' ? shown.value : await read();
      if (held && shown.state === 'loading') store.set(state, { state: 'ready', value: held });
      try {
        const value = await update(held);
        store.set(state, value ? { state: 'ready', value } : { state: 'missing' });
      } catch (error) {
        if (held) return store.set(state, { state: 'ready', value: held });
        const hasAnswered = error instanceof ServerError;
        store.set(
          state,
          hasAnswered ? { state: 'failed', message: error.message } : { state: 'offline' },
        );
      }
    });
    state.onMount = () => keepFresh(platform, refresh);
    return state;
  }

  const fetchIndex = oneAtATime(source.fetchIndex);
  const indexAtom = localFirstAtom(source.readIndex, fetchIndex);

  async function updateCourse(slug: string, held: CourseData | null): Promise<CourseData | null> {
    const index = await fetchIndex();
    store.set(indexAtom, { state: 'ready', value: index });
    const listed = findListing(index, slug)?.course;
    if (!listed) return null;
    return listed.revision === held?.course.revision ? held : source.fetchCourse(slug);
  }

  /** Asks only until it has had one answer, since race day's signal is for check-ins. */
  function historyAtom(slug: string): Atom<CourseHistory | null> {
    const state = atom<CourseHistory | null>(null);
    let hasAnswer = false;
    const refresh = oneAtATime(async () => {
      if (!store.get(state)) store.set(state, await loadHistory(slug));
      if (hasAnswer) return;
      try {
        store.set(state, (await source.fetchHistory(slug)).history);
        hasAnswer = true;
      } catch (error) {
        hasAnswer = error instanceof ServerError && error.status === 404;
      }
    });
    state.onMount = () => keepFresh(platform, refresh);
    return state;
  }

  async function loadHistory(slug: string): Promise<CourseHistory | null> {
    return (await source.readHistory(slug))?.history ?? null;
  }

  return {
    indexAtom,
    courseAtom: perKey((slug) =>
      localFirstAtom(
        () => source.readCourse(slug),
        (held) => updateCourse(slug, held),
      ),
    ),
    historyAtom: perKey(historyAtom),
    loadHistory,
    close: source.close,
  };
}
