import { useRoute } from '@react-navigation/native';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { AccountContext, useClient } from '../hooks/useClient';
import { CrashBoundary } from './CrashBoundary';
import { useHomeRoute } from './home';
import { useAppNavigation } from './routes';

/** Keeps one screen's crash to that screen, and reports it with the status of its plan. */
export function ScreenGuard({ children }: { children: ReactNode }): ReactElement {
  const { platform, store } = useClient();
  const account = useContext(AccountContext);
  const navigation = useAppNavigation();
  const { params } = useRoute();
  const home = useHomeRoute();

  function report(error: unknown): void {
    const planId = params && 'planId' in params ? String(params.planId) : null;
    const local = account && planId ? store.get(account.plans.planAtom(planId)) : null;
    const planStatus = local?.state === 'ready' ? local.value.plan.status : undefined;
    platform.monitoring.report(error, { kind: 'crash', planStatus });
  }

  return (
    <CrashBoundary onCrash={report} onLeave={() => navigation.reset({ routes: [{ name: home }] })}>
      {children}
    </CrashBoundary>
  );
}
