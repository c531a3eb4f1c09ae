import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, type ColorName } from '../tokens';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';

interface NoteProps {
  icon: Glyph;
  color?: ColorName;
  text: string;
}

export function Note({ icon, color = 'accent', text }: NoteProps): ReactElement {
  return (
    <View style={styles.note}>
      <Icon glyph={icon} color={color} />
      <Text style={styles.text}>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: space.md },
  text: { flex: 1 },
});
