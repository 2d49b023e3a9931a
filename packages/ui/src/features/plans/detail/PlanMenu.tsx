import { newId } from '@pace/client/ids';
import { findListing, INACTIVE_RACE_MESSAGE } from '@pace/core/catalog/browse';
import { duplicateContent } from '@pace/core/plan/create';
import type { Plan } from '@pace/core/plan/types';
import { useAtomValue } from 'jotai';
import { useState, type ReactElement } from 'react';
import { IconButton } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { ListRow } from '../../../components/ListRow';
import { useAction } from '../../../hooks/useAction';
import { useAccount, useClient } from '../../../hooks/useClient';
import { useAppNavigation } from '../../../navigation/routes';
import { DeletePlanDialog } from '../DeletePlanDialog';
import { RenameDialog } from './RenameDialog';
import { ScheduleDialog } from './ScheduleDialog';

type Opened = 'menu' | 'rename' | 'schedule' | 'delete' | null;

export function PlanMenu({ plan }: { plan: Plan }): ReactElement {
  const navigation = useAppNavigation();
  const [opened, open] = useState<Opened>(null);
  const close = () => open(null);
  return (
    <>
      <IconButton
        icon="more"
        label="More actions"
        onPress={() => open('menu')}
        testID="plan.more"
      />
      {opened === 'menu' && <Menu plan={plan} open={open} />}
      {opened === 'rename' && <RenameDialog plan={plan} onClose={close} />}
      {opened === 'schedule' && <ScheduleDialog plan={plan} onClose={close} />}
      {opened === 'delete' && (
        <DeletePlanDialog
          plan={plan}
          onDeleted={() => navigation.popTo('MyPlans', undefined, { merge: true })}
          onClose={close}
        />
      )}
    </>
  );
}

function Menu({ plan, open }: { plan: Plan; open(opened: Opened): void }): ReactElement {
  const navigation = useAppNavigation();
  const { plans } = useAccount();
  const index = useAtomValue(useClient().catalog.indexAtom);
  const duplicate = useAction(async () => {
    const listing = index.state === 'ready' ? findListing(index.value, plan.course.slug) : null;
    if (listing?.race.active === false) throw new Error(INACTIVE_RACE_MESSAGE);
    const planId = newId();
    const content = duplicateContent(plan);
    await plans.change(planId, { type: 'plan.create', course: plan.course, content });
    open(null);
    navigation.replace('PlanDetail', { planId });
  });

  return (
    <Dialog flush title={plan.name} onClose={() => open(null)}>
      <ListRow icon="rename" title="Rename" onPress={() => open('rename')} testID="plan.rename" />
      {plan.status === 'draft' && (
        <ListRow
          icon="calendar"
          title="Date, start and wave"
          onPress={() => open('schedule')}
          testID="plan.schedule"
        />
      )}
      <ListRow
        icon="compare"
        title="Compare goals"
        onPress={() => navigation.navigate('Compare', { planId: plan.id })}
        testID="plan.compare"
      />
      <ListRow
        icon="copy"
        title="Duplicate"
        detail={duplicate.error ?? undefined}
        onPress={duplicate.run}
        testID="plan.duplicate"
      />
      {plan.status === 'live' ? (
        <ListRow icon="lock" tone="quiet" title="Delete" detail="A live plan cannot be deleted." />
      ) : (
        <ListRow
          icon="trash"
          tone="danger"
          title="Delete"
          onPress={() => open('delete')}
          testID="plan.delete"
        />
      )}
    </Dialog>
  );
}
