import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../tokens';

interface WrapProps {
  justify?: 'flex-start' | 'center' | 'space-between';
  children: ReactNode;
}

/** Side by side while there is room, so that long names and large text move to a new line. */
export function Wrap({ justify, children }: WrapProps): ReactElement {
  return <View style={[styles.wrap, { justifyContent: justify }]}>{children}</View>;
}

const styles = StyleSheet.create({
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
});
