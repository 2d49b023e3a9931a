import { defineScreen, type ScreenDefinition } from './defineScreen';

export const liveRaceScreen = defineScreen(
  'LiveRace',
  'plan/:planId/live',
  'Live race',
  () => import('../features/race/LiveRaceScreen'),
);

/** These exist only while someone is signed in. */
export const accountScreens: ScreenDefinition[] = [
  defineScreen('MyPlans', '', 'My Plans', () => import('../features/plans/MyPlansScreen')),
  defineScreen(
    'PlanDetail',
    'plan/:planId',
    'Plan',
    () => import('../features/plans/PlanDetailScreen'),
  ),
  defineScreen(
    'Station',
    'plan/:planId/station/:stationId',
    'Station',
    () => import('../features/plans/StationScreen'),
  ),
  defineScreen(
    'EditSplits',
    'plan/:planId/edit',
    'Edit splits',
    () => import('../features/plans/EditSplitsScreen'),
  ),
  defineScreen(
    'Compare',
    'plan/:planId/compare',
    'Compare goals',
    () => import('../features/plans/CompareScreen'),
  ),
  defineScreen(
    'ChooseRace',
    'races',
    'Choose a race',
    () => import('../features/catalog/ChooseRaceScreen'),
  ),
  defineScreen(
    'BuildPlan',
    'races/:slug',
    'Build a plan',
    () => import('../features/catalog/BuildPlanScreen'),
  ),
  defineScreen(
    'RequestRace',
    'request-race',
    'Request a race',
    () => import('../features/requests/RequestRaceScreen'),
  ),
  liveRaceScreen,
  defineScreen(
    'ResultReview',
    'plan/:planId/result',
    'Result',
    () => import('../features/results/ResultReviewScreen'),
  ),
  defineScreen(
    'Share',
    'plan/:planId/share',
    'Share',
    () => import('../features/share/ShareScreen'),
  ),
  defineScreen(
    'Settings',
    'settings',
    'Settings',
    () => import('../features/settings/SettingsScreen'),
  ),
  defineScreen(
    'UnsentChanges',
    'changes',
    'Unsent changes',
    () => import('../features/sync/UnsentChangesScreen'),
  ),
  defineScreen(
    'Export',
    'plan/:planId/export',
    'Export',
    () => import('../features/export/ExportScreen'),
  ),
];

export const publicScreens: ScreenDefinition[] = [
  // First, since the navigator falls back on the first screen when a session ends.
  defineScreen('SignIn', 'sign-in', 'Sign in', () => import('../features/auth/SignInScreen')),
  defineScreen(
    'Following',
    'following',
    'Following',
    () => import('../features/follow/FollowingScreen'),
  ),
  defineScreen(
    'Dashboard',
    'follow/:code',
    'Live dashboard',
    () => import('../features/follow/DashboardScreen'),
  ),
  defineScreen(
    'CrewDashboard',
    'crew/:secret',
    'Crew dashboard',
    () => import('../features/follow/CrewDashboardScreen'),
  ),
  defineScreen('SignUp', 'sign-up', 'Sign up', () => import('../features/auth/SignUpScreen')),
  defineScreen(
    'EnterCode',
    'sign-in/code',
    'Your code',
    () => import('../features/auth/EnterCodeScreen'),
  ),
  defineScreen(
    'ResetPassword',
    'reset-password',
    'Reset your password',
    () => import('../features/auth/ResetPasswordScreen'),
  ),
  defineScreen('Privacy', 'privacy', 'Privacy', () => import('../features/settings/PrivacyScreen')),
  defineScreen('NotFound', '*', 'Page not found', () => import('./NotFoundScreen')),
];

export const allScreens = [...accountScreens, ...publicScreens];
