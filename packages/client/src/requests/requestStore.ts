import {
  raceRequestSchema,
  type RaceRequest,
  type RaceRequestForm,
} from '@pace/core/requests/raceRequest';
import { atom, type Atom } from 'jotai/vanilla';
import type { Api } from '../http/api';
import { ServerError } from '../http/errors';
import { newId } from '../ids';
import { keepFresh, oneAtATime } from '../keepFresh';
import type { Loadable } from '../loadable';
import type { Platform } from '../platform/platform';
import type { AccountDatabase } from '../storage/accountDatabase';
import type { Store } from '../store';
import type { BackgroundTask } from '../sync/backgroundTask';
import type { LocalRequest } from './tables';

export interface RequestStore {
  /** Newest first. While it is watched, it follows the maintainer's decisions. */
  requestsAtom: Atom<Loadable<LocalRequest[]>>;
  /** Resolves once the request is stored on the device. */
  submit(form: RaceRequestForm): Promise<void>;
  /** Removes a refused request. */
  discard(id: string): Promise<void>;
  task: BackgroundTask;
}

interface RequestStoreParts {
  platform: Pick<Platform, 'clock' | 'network'>;
  store: Store;
  db: Promise<AccountDatabase>;
  api: Api;
  wakeSender(): void;
}

const UNREADABLE_MESSAGE = 'This device’s storage could not be read. Restart the app.';

/** Sending it again would get the same answer. */
function isRefusal(error: unknown): error is ServerError {
  return error instanceof ServerError && [400, 409, 413].includes(error.status);
}

export function createRequestStore(parts: RequestStoreParts): RequestStore {
  const { platform, store, db, api, wakeSender } = parts;
  const requestsAtom = atom<Loadable<LocalRequest[]>>({ state: 'loading' });

  async function readAll(): Promise<LocalRequest[]> {
    return (await db).selectFrom('race_requests').selectAll().orderBy('position').execute();
  }

  async function show(): Promise<void> {
    store.set(requestsAtom, { state: 'ready', value: (await readAll()).reverse() });
  }

  async function save(request: LocalRequest): Promise<void> {
    const insert = (await db).insertInto('race_requests').values(request);
    await insert.onConflict((conflict) => conflict.column('id').doUpdateSet(request)).execute();
  }

  async function remove(id: string): Promise<void> {
    await (await db).deleteFrom('race_requests').where('id', '=', id).execute();
  }

  const saveConfirmed = ({ splits_confirmed, ...request }: RaceRequest) =>
    save({ ...request, refusal: null });
  const isUnsent = ({ status }: LocalRequest) => status === 'queued' || status === 'refused';

  async function send(request: LocalRequest): Promise<void> {
    const { id, race_name, year, distance_label, source_note } = request;
    const body = { race_name, year, distance_label, source_note, splits_confirmed: true };
    try {
      await saveConfirmed(await api.request({ method: 'PUT', path: `/race-requests/${id}`, body }));
    } catch (error) {
      if (!isRefusal(error)) throw error;
      await save({ ...request, status: 'refused', refusal: error.message });
    }
    await show();
  }

  async function pull(): Promise<void> {
    // Read first, so that a request sent while the list is on its way is not taken for deleted.
    const sent = (await readAll()).filter((request) => !isUnsent(request));
    const { requests } = await api.request<{ requests: RaceRequest[] }>({
      method: 'GET',
      path: '/race-requests',
    });
    for (const request of requests) await saveConfirmed(request);
    for (const { id } of sent) if (!requests.some((each) => each.id === id)) await remove(id);
    await show();
  }

  const refresh = oneAtATime(async () => {
    await show().catch(() =>
      store.set(requestsAtom, { state: 'failed', message: UNREADABLE_MESSAGE }),
    );
    // With no answer, the statuses stay as they were last seen.
    await pull().catch(() => {});
  });
  requestsAtom.onMount = () => keepFresh(platform, refresh);

  return {
    requestsAtom,
    async submit(form) {
      const { splits_confirmed, ...checked } = raceRequestSchema.validateSync(form);
      await save({ ...checked, id: newId(), status: 'queued', refusal: null });
      await show();
      wakeSender();
    },
    discard: (id) => remove(id).then(show),
    task: {
      async run() {
        for (const request of await readAll()) {
          if (request.status === 'queued') await send(request);
        }
      },
      countUnsent: async () => (await readAll()).filter(isUnsent).length,
    },
  };
}
