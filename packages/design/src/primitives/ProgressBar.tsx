import type { ReactElement } from 'react';
import { View } from 'react-native';

import { themedStyles } from '../theme';
import { radius } from '../tokens';

interface ProgressBarProps {
  label: string;
  percent: number;
}

export function ProgressBar({ label, percent }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  track: { borderRadius: radius.pill, backgroundColor: colors.raised },
  fill: { height: 8, borderRadius: radius.pill, backgroundColor: colors.accent },
}));
