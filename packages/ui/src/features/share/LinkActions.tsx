import type { Plan } from '@pace/core/plan/types';
import { formatShareCode, linkUrl } from '@pace/core/sharing/links';
import type { ShareLink } from '@pace/core/sharing/types';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/Dialog';
import { Row } from '../../components/Layout';
import { ErrorNotice, Notice } from '../../components/Notice';
import { useAction } from '../../hooks/useAction';
import { useAccount, useClient } from '../../hooks/useClient';

const REVOKE_WORDING = {
  follow: {
    title: 'Revoke this link and code?',
    message:
      'Everybody who uses them is cut off within seconds, and a printed QR code stops working. A crew link keeps working.',
  },
  crew: {
    title: 'Revoke the crew link?',
    message:
      'Whoever holds it can no longer watch or record. The times that they have sent stay; those still waiting on their phones will not reach you.',
  },
};

function invitation({ course }: Plan, { kind, token }: ShareLink): string {
  return kind === 'follow'
    ? `Follow me live at ${course.race_name}. The code is ${formatShareCode(token)}.`
    : `My crew link for ${course.race_name}. It can record my times, so keep it to yourself.`;
}

interface LinkActionsProps {
  plan: Plan;
  link: ShareLink;
  testID: string;
}

export function LinkActions({ plan, link, testID }: LinkActionsProps): ReactElement {
  const { sharing, serverUrl } = useClient().platform;
  const { shares } = useAccount();
  const [wasCopied, setWasCopied] = useState(false);
  const [isRevoking, setIsRevoking] = useState(false);
  const send = useAction(async () => {
    const outcome = await sharing.shareLink({
      url: linkUrl(serverUrl, link),
      message: invitation(plan, link),
    });
    setWasCopied(outcome === 'copied');
  });
  return (
    <>
      <Row wrap>
        <Button
          grow
          kind={link.kind === 'follow' ? 'primary' : 'secondary'}
          icon="share"
          label={link.kind === 'follow' ? 'Share link' : 'Share crew link'}
          onPress={send.run}
          testID={`${testID}.send`}
        />
        <Button
          kind="danger"
          label="Revoke"
          onPress={() => setIsRevoking(true)}
          testID={`${testID}.revoke`}
        />
      </Row>
      {wasCopied && (
        <Notice tone="good" icon="check" message="Link copied. Paste it into a message." />
      )}
      <ErrorNotice error={send.error} />
      {isRevoking && (
        <ConfirmDialog
          destructive
          {...REVOKE_WORDING[link.kind]}
          confirmLabel="Revoke"
          onConfirm={() => shares.revoke(plan.id, link.kind)}
          onClose={() => setIsRevoking(false)}
        />
      )}
    </>
  );
}
