import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ErrorNotice, Notice } from '../../components/Notice';
import { useAction } from '../../hooks/useAction';

export function SendAgain({ send }: { send(): Promise<unknown> }): ReactElement {
  const [wasSent, setWasSent] = useState(false);
  const { run, busy, error } = useAction(async () => {
    setWasSent(false);
    await send();
    setWasSent(true);
  });
  return (
    <>
      <Button kind="quiet" label="Send a new code" onPress={run} busy={busy} testID="code.resend" />
      {wasSent && <Notice tone="good" icon="mail" message="A new code is on its way." />}
      <ErrorNotice error={error} />
    </>
  );
}
