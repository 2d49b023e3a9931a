import type { Loadable } from '@pace/client/loadable';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { makeStyles, useColors } from '../theme/theme';
import { size, space } from '../theme/tokens';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Heading, Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  message: string;
  /** A button that does it. */
  children?: ReactNode;
  /** Goes on the title. */
  testID?: string;
}

export function EmptyState({
  icon,
  title,
  message,
  children,
  testID,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <View style={styles.disc}>
        <Icon name={icon} tone="quiet" size={32} />
      </View>
      <Heading variant="figure" align="center" testID={testID}>
        {title}
      </Heading>
      <Text tone="quiet" align="center">
        {message}
      </Text>
      {children}
    </View>
  );
}

export function LoadingState(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label="Loading" size="large" color={useColors().quiet} />
    </View>
  );
}

interface NotReadyProps {
  loadable: Exclude<Loadable<unknown>, { state: 'ready' }>;
  /** What was to be shown, as in "this plan". */
  subject: string;
}

/** Every state of a `Loadable` but the ready one. */
export function NotReady({ loadable, subject }: NotReadyProps): ReactElement {
  switch (loadable.state) {
    case 'loading':
      return <LoadingState />;
    case 'offline':
      return (
        <EmptyState
          icon="offline"
          title="No connection"
          message={`Connect once to load ${subject}.`}
        />
      );
    case 'missing':
      return (
        <EmptyState
          icon="search"
          title={`We can’t find ${subject}`}
          message="It may have been deleted, or it has not reached this device yet. Check the address, or go back."
        />
      );
    case 'failed':
      return (
        <EmptyState icon="alert" title={`We can’t open ${subject}`} message={loadable.message} />
      );
  }
}

const useStyles = makeStyles((colors) => ({
  state: {
    alignItems: 'center',
    alignSelf: 'center',
    maxWidth: size.dialog,
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.xxl + space.lg,
  },
  disc: { padding: space.lg, borderRadius: space.xxl, backgroundColor: colors.sunken },
}));
