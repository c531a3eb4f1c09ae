import { DashPathEffect, Group, Path, RoundedRect } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';

import type { ColorName, Colors } from '../tokens';

export interface Series {
  color: ColorName;
  /** A null breaks the line. */
  values: readonly (number | null)[];
  /** Dashes and square markers tell a second line apart without its colour. */
  dashed?: boolean;
  isHollow?: (index: number) => boolean;
}

interface SeriesLineProps {
  series: Series;
  colors: Colors;
  xOf: (index: number) => number;
  yOf: (value: number) => number;
  selected: number;
  /** Leaves out the markers that the line itself stands for. */
  crowded: boolean;
}

export function SeriesLine({
  series,
  colors,
  xOf,
  yOf,
  selected,
  crowded,
}: SeriesLineProps): ReactElement {
  const { values, dashed, isHollow } = series;
  const ink = colors[series.color];
  const has = (index: number): boolean => typeof values[index] === 'number';
  const points = values.flatMap((value, index) =>
    value === null ? [] : { index, x: xOf(index), y: yOf(value) }
  );
  const path = points.map(({ index, x, y }) => `${has(index - 1) ? 'L' : 'M'}${x} ${y}`).join('');
  const marked = points.filter(
    ({ index }) =>
      !crowded || index === selected || isHollow?.(index) || !(has(index - 1) || has(index + 1))
  );

  const marker = (x: number, y: number, size: number, color: string): ReactElement => (
    <RoundedRect
      x={x - size}
      y={y - size}
      width={2 * size}
      height={2 * size}
      r={dashed ? 1 : size}
      color={color}
    />
  );

  return (
    <Group>
      {points.length > 1 && (
        <Path path={path} color={ink} style="stroke" strokeWidth={2} strokeJoin="round">
          {dashed && <DashPathEffect intervals={[6, 4]} />}
        </Path>
      )}
      {marked.map(({ index, x, y }) => {
        const size = index === selected ? 5.5 : 3.75;
        return (
          <Group key={index}>
            {marker(x, y, size, ink)}
            {isHollow?.(index) && marker(x, y, size - 1.5, colors.panel)}
          </Group>
        );
      })}
    </Group>
  );
}
