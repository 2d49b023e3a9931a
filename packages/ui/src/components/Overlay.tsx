import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';

export interface OverlayProps {
  label: string;
  /** Escape, Android's Back, or VoiceOver's two-finger scrub. */
  onDismiss(): void;
  children: ReactNode;
}

/** Lifts its content over the whole app. */
export function Overlay({ label, onDismiss, children }: OverlayProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onDismiss}
    >
      {children}
    </Modal>
  );
}
