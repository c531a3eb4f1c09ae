import type { ReactElement } from 'react';
import { View } from 'react-native';

import { themedStyles } from '../theme';
import { radius } from '../tokens';

interface SkeletonProps {
  height?: number;
}

/** Holds the place of a row or a panel that is loading. */
export function Skeleton({ height = 66 }: SkeletonProps): ReactElement {
  return <View aria-hidden style={[useStyles().block, { height }]} />;
}

const useStyles = themedStyles(colors => ({
  block: { backgroundColor: colors.raised, borderRadius: radius.panel, opacity: 0.5 },
}));
