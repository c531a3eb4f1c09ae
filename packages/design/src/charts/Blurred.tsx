import { BlurMask, DashPathEffect, Path } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';

import { useColors } from '../theme';
import { typography } from '../tokens';
import { Plot } from './Plot';

const { lineHeight } = typography.body;
const MARGIN = 6;
/** Word and space widths, in turn. */
const WORDS = [58, 8, 24, 8, 44, 8, 70, 8, 18, 8, 38, 8];

/** The look of locked text. It is drawn from shapes, so there are no words behind it to find. */
export function BlurredLines({ lines }: { lines: number }): ReactElement {
  const { muted } = useColors();
  const draw = (width: number): ReactElement => {
    const path = Array.from({ length: lines }, (_, line) => {
      const end = line === lines - 1 ? 0.6 * width : width - MARGIN;
      return `M${MARGIN} ${(line + 0.5) * lineHeight}H${end}`;
    }).join('');
    return (
      <Path path={path} color={muted} opacity={0.6} style="stroke" strokeWidth={8}>
        <DashPathEffect intervals={WORDS} />
        <BlurMask blur={3} />
      </Path>
    );
  };
  return <Plot height={lines * lineHeight} draw={draw} />;
}

/** The look of a locked line chart, drawn from no one's scores. */
export function BlurredChart(): ReactElement {
  const { other } = useColors();
  const draw = (width: number): ReactElement => {
    const points = [70, 52, 62, 34, 44, 22].map(
      (y, index) => `${(width * (index + 0.5)) / 6} ${y}`
    );
    return (
      <Path path={`M${points.join('L')}`} color={other} style="stroke" strokeWidth={5}>
        <BlurMask blur={6} />
      </Path>
    );
  };
  return <Plot height={96} draw={draw} />;
}
