import { defineScreen, type ScreenDefinition } from './defineScreen';

/** These exist only while someone is signed in. */
export const accountScreens: ScreenDefinition[] = [
  defineScreen(
    'LiveRace',
    'plan/:planId/live',
    'Live race',
    () => import('../features/race/LiveRaceScreen'),
  ),
  defineScreen(
    'ResultReview',
    'plan/:planId/result',
    'Result',
    () => import('../features/results/ResultReviewScreen'),
  ),
  defineScreen(
    'Settings',
    'settings',
    'Settings',
    () => import('../features/settings/SettingsScreen'),
  ),
];

export const publicScreens: ScreenDefinition[] = [
  defineScreen('SignIn', 'sign-in', 'Sign in', () => import('../features/auth/SignInScreen')),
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
];
