import { RoundedRect } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useColors } from '../theme';
import type { ColorName } from '../tokens';
import { Axis } from './Axis';
import { Plot } from './Plot';

const HEIGHT = 72;
const GAP = 3;
const SHORTEST = 2;

interface HistogramProps {
  values: readonly number[];
  colorOf: (index: number) => ColorName;
  axis: readonly string[];
  summary: string;
  onSelect: (index: number) => void;
}

export function Histogram({
  values,
  colorOf,
  axis,
  summary,
  onSelect,
}: HistogramProps): ReactElement {
  const colors = useColors();
  const most = Math.max(1, ...values);
  const draw = (width: number): ReactElement[] => {
    const step = (width + GAP) / values.length;
    return values.map((value, index) => {
      const height = SHORTEST + (value / most) * (HEIGHT - SHORTEST);
      return (
        <RoundedRect
          key={index}
          x={index * step}
          y={HEIGHT - height}
          width={step - GAP}
          height={height}
          r={3}
          color={colors[colorOf(index)]}
        />
      );
    });
  };
  return (
    <View>
      <Plot
        height={HEIGHT}
        summary={summary}
        draw={draw}
        onTouch={x => onSelect(Math.floor(x * values.length))}
      />
      <Axis labels={axis} bands />
    </View>
  );
}
