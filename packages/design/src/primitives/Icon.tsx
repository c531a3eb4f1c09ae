import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useColors } from '../theme';
import type { ColorName } from '../tokens';

export type Glyph = LucideIcon;

interface IconProps {
  glyph: Glyph;
  color?: ColorName;
  size?: number;
}

/** Decoration: whatever holds it says what it means. */
export function Icon({ glyph: Drawing, color = 'text', size = 20 }: IconProps): ReactElement {
  return (
    <View aria-hidden>
      <Drawing color={useColors()[color]} size={size} />
    </View>
  );
}
