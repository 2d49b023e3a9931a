import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { ConfirmDialog } from '../components/Dialog';
import { useClient } from '../hooks/useClient';
import { useAppNavigation } from '../navigation/routes';

/** Asks before the screen, or the browser's tab, is left with changes that are not saved. */
export function UnsavedGuard({ when }: { when: boolean }): ReactElement | null {
  const navigation = useAppNavigation();
  const { platform } = useClient();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(when, ({ data }) => setLeaving(data.action));
  useEffect(() => (when ? platform.askBeforeClosing() : undefined), [platform, when]);
  if (!leaving) return null;
  return (
    <ConfirmDialog
      destructive
      title="Discard your changes?"
      message="They have not been saved."
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      onConfirm={() => navigation.dispatch(leaving)}
      onClose={() => setLeaving(null)}
    />
  );
}
