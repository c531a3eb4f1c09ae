import { Group, Path } from '@shopify/react-native-skia';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue, withTiming } from 'react-native-reanimated';

import { Text } from '../primitives';
import { useColors } from '../theme';
import { motion } from '../tokens';
import { Plot } from './Plot';

const RADIUS = 98;
const STROKE = 16;

interface GaugeProps {
  /** From 0 to 100. */
  score: number;
  caption: string;
  summary: string;
}

export function Gauge({ score, caption, summary }: GaugeProps): ReactElement {
  const colors = useColors();
  const filled = useSharedValue(0);
  useEffect(() => filled.set(withTiming(score / 100, { duration: motion.slow })), [filled, score]);

  const draw = (width: number): ReactElement => {
    const arc = `M${width / 2 - RADIUS} ${RADIUS + STROKE / 2}a${RADIUS} ${RADIUS} 0 0 1 ${2 * RADIUS} 0`;
    return (
      <Group style="stroke" strokeWidth={STROKE} strokeCap="round">
        <Path path={arc} color={colors.raised} />
        <Path path={arc} color={colors.other} end={filled} />
      </Group>
    );
  };

  return (
    <View>
      <View>
        <Plot height={RADIUS + STROKE} summary={summary} draw={draw} />
        <Text aria-hidden variant="score" maxFontSizeMultiplier={1.2} centered style={styles.score}>
          {score}
        </Text>
      </View>
      <Text aria-hidden variant="small" centered>
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  score: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
