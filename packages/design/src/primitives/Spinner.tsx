import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useColors } from '../theme';
import type { ColorName } from '../tokens';

interface SpinnerProps {
  label: string;
  color?: ColorName;
  size?: 'small' | 'large';
}

export function Spinner({ label, color = 'accent', size }: SpinnerProps): ReactElement {
  return <ActivityIndicator aria-label={label} color={useColors()[color]} size={size} />;
}
