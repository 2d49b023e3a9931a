import type { PlanStatus } from '@pace/core/plan/types';
import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

type OfPlan = { planId: string };

/** Every screen with its parameters. */
export type Routes = {
  SignIn: undefined;
  SignUp: undefined;
  EnterCode: { email: string; code?: string };
  ResetPassword: { email?: string; code?: string } | undefined;
  MyPlans: { show?: 'results' } | undefined;
  ChooseRace: undefined;
  RequestRace: undefined;
  BuildPlan: { slug: string };
  PlanDetail: OfPlan;
  Station: OfPlan & { stationId: string };
  EditSplits: OfPlan;
  Compare: OfPlan & { with?: string };
  Export: OfPlan;
  Share: OfPlan;
  LiveRace: OfPlan;
  ResultReview: OfPlan;
  UnsentChanges: undefined;
  Following: undefined;
  Dashboard: { code: string };
  CrewDashboard: { secret: string };
  Settings: undefined;
  Privacy: undefined;
};

export type RouteName = keyof Routes;
export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<Routes, Name>;

/** The screen that a plan opens on. */
export const screenOfStatus = {
  draft: 'PlanDetail',
  live: 'LiveRace',
  completed: 'ResultReview',
} as const satisfies Record<PlanStatus, RouteName>;

export function useAppNavigation(): NativeStackNavigationProp<Routes> {
  return useNavigation<NativeStackNavigationProp<Routes>>();
}
