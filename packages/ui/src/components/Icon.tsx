import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useColors } from '../theme/theme';
import type { Tone } from '../theme/tokens';
import { icons, type IconName } from './icons';

interface IconProps {
  name: IconName;
  tone?: Tone;
  size?: number;
  /** Only for an icon that no text beside it explains. */
  label?: string;
}

export const Icon = memo(function Icon({
  name,
  tone = 'text',
  size = 20,
  label,
}: IconProps): ReactElement {
  const Glyph = icons[name];
  const color = useColors()[tone];
  const access = label
    ? ({ accessible: true, role: 'img', 'aria-label': label } as const)
    : { 'aria-hidden': true };
  return (
    <View {...access}>
      <Glyph color={color} size={size} />
    </View>
  );
});
