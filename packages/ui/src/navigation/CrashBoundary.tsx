import { Component, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../components/Button';
import { EmptyState } from '../components/States';
import { makeStyles } from '../theme/theme';

interface CrashBoundaryProps {
  onCrash(error: unknown): void;
  /** Leaves a screen that would only crash again. */
  onLeave?(): void;
  children: ReactNode;
}

export class CrashBoundary extends Component<CrashBoundaryProps, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onCrash(error);
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <Crashed onRetry={() => this.setState({ hasCrashed: false })} onLeave={this.props.onLeave} />
    );
  }
}

function Crashed({ onRetry, onLeave }: { onRetry(): void; onLeave?(): void }): ReactElement {
  return (
    <View role="main" style={useStyles().page}>
      <EmptyState
        icon="alert"
        title="This screen stopped working"
        message="Your plans and every recorded time are safe on this device."
        testID="crash.title"
      >
        <Button
          kind="primary"
          icon="retry"
          label="Try again"
          onPress={onRetry}
          testID="crash.retry"
        />
        {onLeave && (
          <Button label="Go to the first screen" onPress={onLeave} testID="crash.leave" />
        )}
      </EmptyState>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  page: { flex: 1, justifyContent: 'center', backgroundColor: colors.ground },
}));
