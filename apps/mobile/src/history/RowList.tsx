import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { space } from '@warmread/design';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface RowListProps<T> extends Pick<FlashListProps<T>, 'data' | 'keyExtractor' | 'getItemType'> {
  header?: ReactNode;
  footer?: ReactNode;
  renderRow: (item: T) => ReactElement;
}

/** New rows arrive at the top, where they should be seen rather than scrolled past. */
const STAY_AT_TOP = { disabled: true };

/** A screen's content when it is a list of any length. */
export function RowList<T>({ header, footer, renderRow, ...list }: RowListProps<T>): ReactElement {
  return (
    <FlashList
      {...list}
      contentContainerStyle={styles.content}
      maintainVisibleContentPosition={STAY_AT_TOP}
      ListHeaderComponent={<View style={styles.block}>{header}</View>}
      ListFooterComponent={<View style={styles.block}>{footer}</View>}
      renderItem={({ item }) => <View style={styles.block}>{renderRow(item)}</View>}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  block: { gap: space.md, paddingBottom: space.sm },
});
