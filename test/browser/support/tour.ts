import { randomUUID } from 'node:crypto';
import { contentOf } from '@pace/core/plan/create';
import type { Plan } from '@pace/core/plan/types';
import type { TestUser } from '../../support/server';
import { changePlan, makeLinks, runRace } from '../../support/serverPlans';

interface Stop {
  screen: string;
  /** Test ids to tap, from the stop before. The last one opens the screen. */
  taps: string[];
  /** A test id that shows only once the screen has its content. */
  shows: string;
}

const BACK = 'screen.back';

/** From `/privacy`, for an account made by `furnishAccount`. */
export const RUNNER_TOUR: Stop[] = [
  { screen: 'Settings', taps: [BACK, 'sections.Settings'], shows: 'settings.name' },
  { screen: 'Privacy', taps: ['settings.privacy'], shows: 'privacy' },
  { screen: 'Following', taps: [BACK, 'sections.Following'], shows: 'following.row.last' },
  { screen: 'Dashboard', taps: ['following.row.name'], shows: 'dashboard.last' },
  { screen: 'MyPlans', taps: [BACK, 'sections.MyPlans'], shows: 'plans.row' },
  { screen: 'LiveRace', taps: ['plans.openLive'], shows: 'live.arrived' },
  { screen: 'Share', taps: ['live.share'], shows: 'share.code' },
  { screen: 'PlanDetail', taps: [BACK, BACK, 'plans.row'], shows: 'plan.finish' },
  { screen: 'Station', taps: ['plan.row.4.open'], shows: 'station.arrival' },
  { screen: 'EditSplits', taps: [BACK, 'plan.edit'], shows: 'edit.finish' },
  { screen: 'Compare', taps: [BACK, 'plan.more', 'plan.compare'], shows: 'compare.B.finish' },
  { screen: 'Export', taps: [BACK, 'plan.export'], shows: 'export.submit' },
  {
    screen: 'ResultReview',
    taps: [BACK, BACK, 'plans.filter.results', 'plans.row'],
    shows: 'result.time',
  },
  {
    screen: 'ChooseRace',
    taps: [BACK, 'plans.filter.plans', 'plans.build'],
    shows: 'races.race',
  },
  { screen: 'BuildPlan', taps: ['races.course.berlin-100-meilen-cw'], shows: 'build.chart' },
  { screen: 'RequestRace', taps: [BACK, 'races.request'], shows: 'request.submit' },
];

/** The screens that people reach by a link or a banner. */
export function addressedStops(crewSecret: string) {
  const email = 'email=zoe%40example.com';
  return [
    { screen: 'UnsentChanges', path: '/changes', shows: 'changes.empty', isSignedIn: true },
    {
      screen: 'CrewDashboard',
      path: `/crew/${crewSecret}`,
      shows: 'dashboard.last',
      isSignedIn: true,
    },
    { screen: 'SignIn', path: '/sign-in', shows: 'signIn.submit' },
    { screen: 'SignUp', path: '/sign-up', shows: 'signUp.submit' },
    { screen: 'EnterCode', path: `/sign-in/code?${email}`, shows: 'code.submit' },
    { screen: 'ResetPassword', path: `/reset-password?${email}`, shows: 'reset' },
    { screen: 'NotFound', path: '/follow', shows: 'notFound' },
  ];
}

export function copyPlan(user: TestUser, plan: Plan, name: string) {
  const content = contentOf({ ...plan, name });
  return changePlan(user, randomUUID(), { type: 'plan.create', course: plan.course, content });
}

/** Runs half of a copy of the plan as `runner`, with `follower` following. Returns its links. */
export async function followRace(follower: TestUser, runner: TestUser, plan: Plan) {
  const stationCount = Math.floor(plan.splits.length / 2);
  const live = await runRace(runner, await copyPlan(runner, plan, 'Race day'), { stationCount });
  const links = await makeLinks(runner, live);
  await follower.call('PUT', `/shares/${links.code}/follows/${randomUUID()}`);
  return links;
}

/** Adds a result, a live race that is shared and followed, and a second draft, all like `plan`. */
export async function furnishAccount(user: TestUser, plan: Plan) {
  const result = await copyPlan(user, plan, 'Last year');
  await runRace(user, result, { stationCount: plan.splits.length, outcome: 'finished' });
  const links = await followRace(user, user, plan);
  await copyPlan(user, plan, 'B goal');
  return links;
}
