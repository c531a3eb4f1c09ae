import { RoundedRect } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '../primitives';
import { useColors } from '../theme';
import { space } from '../tokens';
import { Axis } from './Axis';
import { Plot } from './Plot';

const ROW_HEIGHT = 20;
const GAP = 2;
const FAINTEST = 0.2;

export interface Cell {
  row: number;
  column: number;
}

interface HeatMapProps {
  rows: readonly (readonly number[])[];
  rowLabels: readonly string[];
  axis: readonly string[];
  selected: Cell;
  summary: string;
  onSelect: (cell: Cell) => void;
}

export function HeatMap({
  rows,
  rowLabels,
  axis,
  selected,
  summary,
  onSelect,
}: HeatMapProps): ReactElement {
  const colors = useColors();
  const rowHeight = ROW_HEIGHT * Math.min(useWindowDimensions().fontScale, 2);
  const columns = rows[0]?.length ?? 1;
  const most = Math.max(1, ...rows.flat());

  const draw = (width: number): ReactElement => {
    const step = width / columns;
    const box = ({ row, column }: Cell): Record<'x' | 'y' | 'width' | 'height' | 'r', number> => ({
      x: column * step + GAP / 2,
      y: row * rowHeight + GAP / 2,
      width: step - GAP,
      height: rowHeight - GAP,
      r: 2,
    });
    return (
      <>
        {rows.flatMap((values, row) =>
          values.map((value, column) => (
            <RoundedRect
              key={`${row}:${column}`}
              {...box({ row, column })}
              color={value > 0 ? colors.accent : colors.bar}
              opacity={FAINTEST + (1 - FAINTEST) * Math.sqrt(value / most)}
            />
          ))
        )}
        <RoundedRect {...box(selected)} color={colors.text} style="stroke" strokeWidth={GAP} />
      </>
    );
  };

  return (
    <View style={styles.chart}>
      <View aria-hidden>
        {rowLabels.map(label => (
          <Text key={label} variant="small" style={{ minHeight: rowHeight }}>
            {label}
          </Text>
        ))}
      </View>
      <View style={styles.grid}>
        <Plot
          height={rows.length * rowHeight}
          summary={summary}
          draw={draw}
          onTouch={(x, y) =>
            onSelect({ row: Math.floor(y * rows.length), column: Math.floor(x * columns) })
          }
        />
        <Axis labels={axis} bands />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: space.sm },
  grid: { flex: 1 },
});
