import { Canvas } from '@shopify/react-native-skia';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

interface PlotProps {
  height: number;
  /** What a screen reader says in place of the picture. Without it, the picture is decoration. */
  summary?: string;
  draw: (width: number) => ReactNode;
  /** Where the finger is, from 0 to 1 across and down. */
  onTouch?: (x: number, y: number) => void;
}

const within = (share: number): number => Math.min(Math.max(share, 0), 0.9999);

/** A Skia canvas as wide as its parent. */
export function Plot({ height, summary, draw, onTouch }: PlotProps): ReactElement {
  const [width, setWidth] = useState(0);
  const touch = ({ nativeEvent }: GestureResponderEvent): void => {
    onTouch?.(within(nativeEvent.locationX / width), within(nativeEvent.locationY / height));
  };
  return (
    <View
      accessible={summary !== undefined}
      role="img"
      aria-label={summary}
      aria-hidden={summary === undefined}
      style={{ height }}
      // A covered screen can measure zero; its picture is kept for the way back.
      onLayout={({ nativeEvent: { layout } }) => setWidth(last => layout.width || last)}
      onStartShouldSetResponder={() => onTouch !== undefined && width > 0}
      onResponderGrant={touch}
      onResponderMove={touch}
    >
      {width > 0 && (
        <View style={styles.untouchable}>
          <Canvas style={{ width, height }}>{draw(width)}</Canvas>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  untouchable: { position: 'absolute', pointerEvents: 'none' },
});
