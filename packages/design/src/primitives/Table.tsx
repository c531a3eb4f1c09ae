import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, type ColorName } from '../tokens';
import { Text } from './Text';

/** Plain text, or a picture with the words that a screen reader says for it. */
export type TableCell = string | { picture: ReactNode; spoken: string };

interface TableProps {
  columns: readonly { title: string; color: ColorName }[];
  rows: readonly { label: string; cells: readonly TableCell[] }[];
}

/** A comparison in a few columns. A screen reader hears each row whole, with its column titles. */
export function Table({ columns, rows }: TableProps): ReactElement {
  const speak = (cell: TableCell, column: number): string =>
    `${columns[column]?.title}: ${typeof cell === 'string' ? cell : cell.spoken}`;
  return (
    <View style={styles.table}>
      <View aria-hidden style={styles.row}>
        <View style={styles.label} />
        {columns.map(({ title, color }, column) => (
          <Text
            key={column}
            variant="label"
            color={color}
            numberOfLines={2}
            centered
            style={styles.cell}
          >
            {title}
          </Text>
        ))}
      </View>
      {rows.map(({ label, cells }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={[label, ...cells.map(speak)].join(', ')}
          style={styles.row}
        >
          <Text style={styles.label}>{label}</Text>
          {cells.map((cell, column) =>
            typeof cell === 'string' ? (
              <Text key={column} variant="strong" centered style={styles.cell}>
                {cell}
              </Text>
            ) : (
              <View key={column} style={[styles.cell, styles.picture]}>
                {cell.picture}
              </View>
            )
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  label: { flex: 2 },
  cell: { flex: 1 },
  picture: { alignItems: 'center' },
});
