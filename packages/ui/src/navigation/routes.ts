import type { PlanStatus } from '@pace/core/plan/types';
import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

type OfPlan = { planId: string };

/** Every screen with its parameters. */
export type Routes = {
  /** `next` is the address that was asked for while signed out. */
  SignIn: { next?: string } | undefined;
  SignUp: undefined;
  EnterCode: { email: string; code?: string };
  ResetPassword: { email?: string; code?: string } | undefined;
  MyPlans: { show?: 'results' } | undefined;
  ChooseRace: undefined;
  RequestRace: undefined;
  BuildPlan: { slug: string };
  PlanDetail: OfPlan;
  Station: OfPlan & { stationId: string };
  EditSplits: OfPlan & { open?: 'rescale' };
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
  NotFound: undefined;
};

export type RouteName = keyof Routes;
export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<Routes, Name>;

/** Where a plan is at home, in each of its states. */
export const screenOfStatus = {
  draft: 'PlanDetail',
  live: 'LiveRace',
  completed: 'ResultReview',
} as const satisfies Record<PlanStatus, RouteName>;

export function useAppNavigation(): NativeStackNavigationProp<Routes> {
  return useNavigation<NativeStackNavigationProp<Routes>>();
}
