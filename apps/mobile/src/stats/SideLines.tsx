import { SIDES, type BySide } from '@warmread/contracts';
import { LegendItem, LineChart, space, Text, Wrap } from '@warmread/design';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NOTHING } from '../i18n';
import { useSideNames } from './sides';

/** A screen reader hears this many of the latest points. */
const SPOKEN_POINTS = 12;

export interface SidePoint {
  /** On the axis. */
  label: string;
  /** Beside the values, when the point is touched. */
  title: string;
  values: BySide<number | null>;
}

interface SideLinesProps {
  name: string;
  /** What the chart shows. */
  description: string;
  points: readonly SidePoint[];
  write: (value: number) => string;
}

/** Both sides over time, with the values of the point that was last touched. */
export function SideLines({
  name,
  description,
  points,
  write,
}: SideLinesProps): ReactElement | null {
  const names = useSideNames(name);
  const [touched, setTouched] = useState(Infinity);
  const selected = Math.min(touched, points.length - 1);
  const point = points[selected];
  if (!point) return null;

  const read = ({ values }: SidePoint): string[] =>
    SIDES.map(side => `${names[side]} ${values[side] === null ? NOTHING : write(values[side])}`);
  const spoken = points
    .slice(-SPOKEN_POINTS)
    .map(each => `${each.title}: ${read(each).join(', ')}`);
  const [self = '', other = ''] = read(point);

  return (
    <>
      <LineChart
        series={SIDES.map(side => ({
          color: side,
          dashed: side === 'other',
          values: points.map(({ values }) => values[side]),
        }))}
        labels={points.map(({ label }) => label)}
        selected={selected}
        summary={[description, ...spoken].join('; ')}
        onSelect={setTouched}
      />
      <View aria-live="polite" style={styles.readout}>
        <Text variant="label" color="body">
          {point.title}
        </Text>
        <Wrap>
          <LegendItem marker="dot" color="self" label={self} />
          <LegendItem marker="square" color="other" label={other} />
        </Wrap>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  readout: { gap: space.xs },
});
