import { INACTIVE_RACE_MESSAGE } from '@pace/core/catalog/browse';
import { generatePlan } from '@pace/core/pacing/generate';
import { targetProblem } from '@pace/core/pacing/target';
import type { PlanMode } from '@pace/core/plan/types';
import { isStorableText } from '@pace/core/text/clean';
import type { FastifyInstance } from 'fastify';
import { number, object, string } from 'yup';
import type { ServerContext } from '../context';
import { ApiError } from '../http/errors';
import { parseInput } from '../http/input';
import { createCourseCache } from './courseCache';
import { createCourseSender } from './courseSender';
import { readIndex } from './read';
import { seedCatalog } from './seed';

const COURSE_ID_HELP = 'Set course_id to the id of a course from GET /catalog.';
const MODE_HELP = 'Set mode to "time" or "percentile".';
const VALUE_HELP = 'Set value to a number: minutes for a time, or 1 to 99 for a percentile.';

const generateSchema = object({
  course_id: string().typeError(COURSE_ID_HELP).required(COURSE_ID_HELP).uuid(COURSE_ID_HELP),
  mode: string<PlanMode>()
    .typeError(MODE_HELP)
    .required(MODE_HELP)
    .oneOf(['time', 'percentile'], MODE_HELP),
  value: number().typeError(VALUE_HELP).required(VALUE_HELP),
}).strict();

const slugSchema = object({
  slug: string().required().test('storable', 'Use a slug from GET /catalog.', isStorableText),
});

function noSuchCourse(): ApiError {
  return new ApiError(
    404,
    'no_such_course',
    'There is no such course. Choose one from the catalog.',
  );
}

export async function catalogRoutes(
  app: FastifyInstance,
  { db, bundledCatalog }: ServerContext,
): Promise<void> {
  if (bundledCatalog) await seedCatalog(db, bundledCatalog);
  const cachedCourse = createCourseCache(db);
  const sendCourse = createCourseSender();

  // Asked on every request, so that an import or a console edit takes effect at once.
  const findCurrent = (column: 'courses.id' | 'slug', value: string) =>
    db
      .selectFrom('courses')
      .innerJoin('races', 'races.id', 'race_id')
      .select(['courses.id', 'revision', 'active'])
      .where(column, '=', value)
      .executeTakeFirstOrThrow(noSuchCourse);

  app.get('/catalog', () => readIndex(db));

  app.get('/catalog/courses/:slug', async ({ params }, reply) => {
    const current = await findCurrent('slug', parseInput(slugSchema, params).slug);
    return sendCourse(reply, await cachedCourse(current));
  });

  app.get('/catalog/courses/:slug/history', async ({ params }) =>
    db
      .selectFrom('courses')
      .select('history')
      .where('slug', '=', parseInput(slugSchema, params).slug)
      .executeTakeFirstOrThrow(noSuchCourse),
  );

  // The reply is a packet or two, and compressing it would take as long as making it.
  app.post('/plans/generate', { compress: false }, async ({ body }) => {
    const { course_id, ...target } = parseInput(generateSchema, body);
    const current = await findCurrent('courses.id', course_id);
    if (!current.active) throw new ApiError(409, 'race_inactive', INACTIVE_RACE_MESSAGE);
    const { course, rows } = await cachedCourse(current);
    const problem = targetProblem(course.finish_percentiles_min, target);
    if (problem) throw new ApiError(400, 'target_out_of_range', problem);
    return generatePlan(course, rows, target);
  });
}
