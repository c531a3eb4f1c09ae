import { Rect } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useColors } from '../theme';
import { Axis } from './Axis';
import { Plot } from './Plot';
import { SeriesLine, type Series } from './SeriesLine';

const HEIGHT = 128;
const INSET = 8;
/** Closer than this, markers would run into each other. */
const MARKER_SPACING = 10;

interface LineChartProps {
  series: readonly Series[];
  /** One per point. The axis shows the first and the last, and the middle one where there is one. */
  labels: readonly string[];
  /** The top of the scale; by default, the largest value. */
  max?: number;
  selected: number;
  summary: string;
  onSelect: (index: number) => void;
}

export function LineChart({
  series,
  labels,
  max,
  selected,
  summary,
  onSelect,
}: LineChartProps): ReactElement {
  const colors = useColors();
  const last = labels.length - 1;
  const top =
    max ?? Math.max(1, ...series.flatMap(({ values }) => values.map(value => value ?? 0)));
  const yOf = (value: number): number => HEIGHT - INSET - (value / top) * (HEIGHT - 2 * INSET);

  const draw = (width: number): ReactElement => {
    const xOf = (index: number): number =>
      last === 0 ? width / 2 : INSET + (index / last) * (width - 2 * INSET);
    return (
      <>
        {[0, top / 2, top].map(value => (
          <Rect key={value} x={0} y={yOf(value)} width={width} height={1} color={colors.border} />
        ))}
        {last > 0 && (
          <Rect x={xOf(selected) - 0.5} y={0} width={1} height={HEIGHT} color={colors.outline} />
        )}
        {series.map((line, index) => (
          <SeriesLine
            key={index}
            series={line}
            colors={colors}
            xOf={xOf}
            yOf={yOf}
            selected={selected}
            crowded={width / labels.length < MARKER_SPACING}
          />
        ))}
      </>
    );
  };

  return (
    <View>
      <Plot
        height={HEIGHT}
        summary={summary}
        draw={draw}
        onTouch={x => onSelect(Math.round(x * last))}
      />
      <Axis labels={labels.filter((_, index) => [0, last / 2, last].includes(index))} />
    </View>
  );
}
