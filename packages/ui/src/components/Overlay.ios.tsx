import { useLayoutEffect, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import type { OverlayProps } from './Overlay';

/**
 * A `Modal` is a presented view controller, and UIKit may refuse to present one while another is
 * leaving, as when a menu gives way to a form. This is a plain view in the window.
 */
export function Overlay({ onDismiss, children }: OverlayProps): ReactElement {
  // The keyboard of a field underneath would stay up and cover the content.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
      <View style={StyleSheet.absoluteFill} onAccessibilityEscape={onDismiss} collapsable={false}>
        {children}
      </View>
    </FullWindowOverlay>
  );
}
