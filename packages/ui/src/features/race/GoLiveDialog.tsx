import type { Plan } from '@pace/core/plan/types';
import { raceProgress } from '@pace/core/race/progress';
import type { ReactElement } from 'react';
import { ConfirmDialog } from '../../components/Dialog';
import { useLivePlan } from '../../hooks/useLivePlan';
import { useOpenFromHome } from '../../navigation/home';
import { useRunnerControls } from './controls';
import { StartDialog } from './StartDialog';

interface GoLiveDialogProps {
  plan: Plan;
  onClose(): void;
}

export function GoLiveDialog({ plan, onClose }: GoLiveDialogProps): ReactElement {
  const controls = useRunnerControls(plan.id);
  const openFromHome = useOpenFromHome();
  const live = useLivePlan();
  if (live && live.id !== plan.id) {
    return (
      <ConfirmDialog
        title="Another race is live"
        message={`Only one plan can be live at a time. End “${live.name}”, or return it to draft, first.`}
        confirmLabel="Open that race"
        onConfirm={() => openFromHome('LiveRace', { planId: live.id })}
        onClose={onClose}
      />
    );
  }
  return (
    <StartDialog
      title="Go Live"
      progress={raceProgress(plan)}
      controls={controls}
      onClose={onClose}
      onSaved={() => openFromHome('LiveRace', { planId: plan.id })}
    />
  );
}
