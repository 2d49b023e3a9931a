import type { Follower } from '@pace/core/sharing/types';
import { formatAgo } from '@pace/core/time/format';
import { MS_PER_MIN, toInstant } from '@pace/core/time/instant';
import { useState, type ReactElement } from 'react';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useNowMs } from '../../hooks/useNowMs';

const FIRST_SHOWN_COUNT = 6;

export function FollowerList({ followers }: { followers: Follower[] }): ReactElement {
  const now = toInstant(useNowMs(MS_PER_MIN));
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? followers : followers.slice(0, FIRST_SHOWN_COUNT);
  return (
    <Card flush title={followers.length > 0 ? `Followers (${followers.length})` : 'Followers'}>
      {followers.length === 0 && (
        <ListRow
          icon="follow"
          title="Nobody yet"
          detail="People show here once they open your link."
        />
      )}
      {shown.map(({ display_name: name, joined_at: joinedAt }, index) => (
        <ListRow
          key={index}
          icon="user"
          title={name ?? 'Guest'}
          detail={`Joined ${formatAgo(joinedAt, now)}`}
          testID="share.follower"
        />
      ))}
      {shown.length < followers.length && (
        <ListRow
          title={`Show all ${followers.length}`}
          tone="accent"
          onPress={() => setShowsAll(true)}
        />
      )}
    </Card>
  );
}
