import { SIDES, type BySide } from '@warmread/contracts';
import { Bars, space, SplitBar, Table, Text, type Bar } from '@warmread/design';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWording } from '../i18n';

interface SideValuesProps {
  /** What the other person is called. */
  name: string;
  values: BySide<number>;
  /** Plain numbers by default. */
  write?: (value: number) => string;
}

export function useSideNames(name: string): BySide<string> {
  return { self: useWording().t('common.you'), other: name };
}

function useBars({ name, values, write }: SideValuesProps): Bar[] {
  const { format } = useWording();
  const names = useSideNames(name);
  return SIDES.map(side => ({
    label: names[side],
    value: values[side],
    text: (write ?? format.number)(values[side]),
    color: side,
  }));
}

export function SideBars({ label, ...props }: SideValuesProps & { label?: string }): ReactElement {
  return (
    <View style={styles.group}>
      {label !== undefined && <Text variant="small">{label}</Text>}
      <Bars bars={useBars(props)} />
    </View>
  );
}

export function SideSplit(props: SideValuesProps): ReactElement {
  return <SplitBar parts={useBars(props)} />;
}

interface SideColumnsProps<T> {
  name: string;
  values: BySide<T>;
  children: (value: T, side: keyof BySide<T>) => ReactNode;
}

export function SideColumns<T>({ name, values, children }: SideColumnsProps<T>): ReactElement {
  const names = useSideNames(name);
  return (
    <View style={styles.columns}>
      {SIDES.map(side => (
        <View key={side} accessible style={styles.column}>
          <Text variant="small" numberOfLines={1}>
            {names[side]}
          </Text>
          {children(values[side], side)}
        </View>
      ))}
    </View>
  );
}

interface SideTableProps {
  name: string;
  rows: readonly { label: string; values: BySide<string> }[];
}

export function SideTable({ name, rows }: SideTableProps): ReactElement {
  const names = useSideNames(name);
  return (
    <Table
      columns={SIDES.map(side => ({ title: names[side], color: side }))}
      rows={rows.map(({ label, values }) => ({ label, cells: [values.self, values.other] }))}
    />
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  columns: { flexDirection: 'row', gap: space.lg },
  column: { flex: 1, gap: space.xs },
});
