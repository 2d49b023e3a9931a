import type { CatalogIndex, Course, CourseData } from '@pace/core/catalog/types';
import { sendRequest, type HttpLink } from '../http/request';
import type { Platform } from '../platform/platform';
import { createCatalogCache } from './catalogCache';

/** The largest course is a few hundred kB. */
const DOWNLOAD_TIMEOUT_MS = 60_000;

/** Kept apart from the course, since race day needs it without the rows. */
type HistoryReply = Pick<Course, 'history'>;

const INDEX_PATH = '/catalog';
const coursePath = (slug: string) => `/catalog/courses/${encodeURIComponent(slug)}`;
const historyPath = (slug: string) => `${coursePath(slug)}/history`;

/** `read…` answers from the device, stored or else bundled. `fetch…` asks the server and stores. */
interface CatalogSource {
  readIndex(): Promise<CatalogIndex | null>;
  fetchIndex(): Promise<CatalogIndex>;
  readCourse(slug: string): Promise<CourseData | null>;
  fetchCourse(slug: string): Promise<CourseData>;
  readHistory(slug: string): Promise<HistoryReply | null>;
  fetchHistory(slug: string): Promise<HistoryReply>;
  close(): Promise<void>;
}

export function createCatalogSource(
  platform: HttpLink & Pick<Platform, 'sql' | 'bundledCatalog'>,
): CatalogSource {
  const cache = createCatalogCache(platform.sql);
  let latestIndex: CatalogIndex | null = null;
  // On the website the bundle is itself a download, until the service worker has it.
  const bundledIndex = () => platform.bundledCatalog.loadIndex().catch(() => null);
  const bundledCourse = (slug: string) =>
    platform.bundledCatalog.loadCourse(slug).catch(() => null);

  async function download<Body>(path: string, timeoutMs?: number): Promise<Body> {
    const body = await sendRequest<Body>(platform, { method: 'GET', path, timeoutMs });
    await cache.write(path, body);
    return body;
  }

  return {
    async readIndex() {
      const index = (await cache.read<CatalogIndex>(INDEX_PATH)) ?? (await bundledIndex());
      return (latestIndex ??= index);
    },
    async fetchIndex() {
      const index = await sendRequest<CatalogIndex>(platform, { method: 'GET', path: INDEX_PATH });
      // It seldom changes, and the same object spares a write and a redraw.
      if (latestIndex && JSON.stringify(latestIndex) === JSON.stringify(index)) return latestIndex;
      await cache.write(INDEX_PATH, index);
      return (latestIndex = index);
    },
    async readCourse(slug) {
      const stored = await cache.read<CourseData>(coursePath(slug));
      const data = stored ?? (await bundledCourse(slug));
      if (data && !stored) void cache.write(coursePath(slug), data);
      return data;
    },
    async fetchCourse(slug) {
      const data = await download<CourseData>(coursePath(slug), DOWNLOAD_TIMEOUT_MS);
      await cache.write(historyPath(slug), { history: data.course.history });
      return data;
    },
    readHistory: async (slug) =>
      (await cache.read<HistoryReply>(historyPath(slug))) ??
      (await bundledCourse(slug))?.course ??
      null,
    fetchHistory: (slug) => download(historyPath(slug)),
    close: cache.close,
  };
}
