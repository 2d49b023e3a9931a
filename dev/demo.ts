import type { FeedAccess } from '@pace/client/following/liveFeed';
import { linkUrl } from '@pace/core/sharing/links';
import { addMinutes, toEpochMs } from '@pace/core/time/instant';
import type { FastifyInstance } from 'fastify';
import { bundledCatalog } from '../catalog/index';
import { demoRace, type DemoRace } from './demoRace';
import { createLocalLiveFeed, type LocalLiveFeed } from './localLiveFeed';

const COURSE_SLUG = 'western-states-100';
const DEMO: FeedAccess = { kind: 'follow', token: 'TRYPACER', followId: '' };
const STEP_MS = 500;
/** Makes the whole race last about three and a half minutes. */
const RACE_MIN_PER_STEP = 4;
/** How long the replay dwells before the start and after the finish. */
const MARGIN_MIN = 80;

export const DEMO_PATH = linkUrl('', DEMO);

/** A dashboard keeps the time that the feed tells it, so its clocks run as fast as the replay. */
function createReplay(race: DemoRace): { feed: LocalLiveFeed; step(): void } {
  let elapsedMin = -MARGIN_MIN;
  const feed = createLocalLiveFeed({
    nowMs: () => toEpochMs(addMinutes(race.startAt, elapsedMin)),
  });
  feed.share(DEMO.token, race.beforeStart);

  function step(): void {
    if (elapsedMin > race.finishMin + MARGIN_MIN) {
      elapsedMin = -MARGIN_MIN;
      return feed.share(DEMO.token, race.beforeStart);
    }
    const fromMin = elapsedMin;
    elapsedMin += RACE_MIN_PER_STEP;
    for (const event of race.events) {
      const isDue = event.elapsedMin > fromMin && event.elapsedMin <= elapsedMin;
      if (isDue) feed.change(DEMO.token, event.change, event.recorder);
    }
    feed.sendHeartbeat(DEMO.token);
  }

  return { feed, step };
}

/** Serves one share code from the local feed, in a loop. Nothing of it reaches the database. */
export async function serveDemo(app: FastifyInstance): Promise<void> {
  const data = await bundledCatalog.loadCourse(COURSE_SLUG);
  if (!data)
    return app.log.warn(`There is no demo, since the bundled catalog lacks ${COURSE_SLUG}.`);
  const { feed, step } = createReplay(demoRace(data, new Date().toISOString()));
  const timer = setInterval(step, STEP_MS);
  app.addHook('onClose', async () => clearInterval(timer));

  const path = `/shares/${DEMO.token}`;
  app.get(path, () => feed.read(DEMO));
  app.put(`${path}/follows/:followId`, (_request, reply) => reply.status(204).send());
  app.get(`${path}/stream`, { websocket: true }, (socket) => {
    const stopListening = feed.listen(DEMO, {
      onMessage: (message) => socket.send(JSON.stringify(message)),
      onDown: () => socket.close(),
    });
    socket.once('close', stopListening);
  });
}
