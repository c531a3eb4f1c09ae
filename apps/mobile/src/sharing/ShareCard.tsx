import { SIDES, type BySide } from '@warmread/contracts';
import { radius, space, Text, themedStyles, useColors, type TextProps } from '@warmread/design';
import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';

import { useWording } from '../i18n';
import { Wordmark } from '../shell';
import { hourColor, mapSides } from '../stats';
import type { Analysis, Reading } from '../storage';

/** A story's size in pixels. */
export const STORY_SIZE = { width: 1080, height: 1920 };

const CARD_WIDTH = 288;

interface ShareCardProps {
  ref: Ref<View>;
  analysis: Analysis;
  /** With a reading, the card shows its score in place of the statistics. */
  reading?: Reading;
  names: BySide<string>;
}

/** The card is a picture, so its text keeps its size and its number of lines. */
function CardText(props: TextProps): ReactElement {
  return <Text allowFontScaling={false} numberOfLines={1} centered {...props} />;
}

function Statistics({
  analysis: { stats },
  names,
}: Pick<ShareCardProps, 'analysis' | 'names'>): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { t, format } = useWording();
  const starts = stats.starterSelf + stats.starterOther;
  const rows: [string, BySide<string>][] = [
    [
      t('stats.messages.title'),
      mapSides({ self: stats.countSelf, other: stats.countOther }, format.number),
    ],
    [
      t('stats.reply.title'),
      mapSides(
        { self: stats.medianReplySelfSec, other: stats.medianReplyOtherSec },
        format.duration
      ),
    ],
    [
      t('stats.starts.title'),
      {
        self: format.share(stats.starterSelf, starts),
        other: format.share(stats.starterOther, starts),
      },
    ],
  ];
  const pair = (values: BySide<string>, variant: TextProps['variant']): ReactElement => (
    <View style={styles.pair}>
      {SIDES.map(side => (
        <CardText key={side} variant={variant} color={side} style={styles.half}>
          {values[side]}
        </CardText>
      ))}
    </View>
  );
  const most = Math.max(...stats.hourHistogram);

  return (
    <>
      <CardText variant="heading">{t('share.howWeText')}</CardText>
      <View style={styles.panel}>
        {pair(names, 'label')}
        {rows.map(([label, values]) => (
          <View key={label}>
            <CardText variant="caption">{label}</CardText>
            {pair(values, 'headline')}
          </View>
        ))}
      </View>
      <View style={styles.panel}>
        <View style={styles.hours}>
          {stats.hourHistogram.map((count, hour) => (
            <View
              key={hour}
              style={[
                styles.hour,
                {
                  height: `${(count / most) * 100}%`,
                  backgroundColor: colors[hourColor(hour, stats.peakHour)],
                },
              ]}
            />
          ))}
        </View>
        <CardText variant="label">
          {t('share.busiest', { hour: format.hour(stats.peakHour) })}
        </CardText>
      </View>
    </>
  );
}

function Score({
  reading,
  names,
}: Required<Pick<ShareCardProps, 'reading' | 'names'>>): ReactElement {
  const styles = useStyles();
  const { t } = useWording();
  return (
    <>
      <CardText variant="heading" numberOfLines={2}>
        {t('share.pair', { self: names.self, other: names.other })}
      </CardText>
      <View style={styles.ring}>
        <CardText variant="score">{reading.score}</CardText>
        <CardText variant="small" color="body">
          {t('reading.score')}
        </CardText>
      </View>
      <View>
        <CardText variant="title" color="other">
          {t(`reading.level.${reading.level}`)}
        </CardText>
        <CardText variant="headline">{t(`reading.type.${reading.type}`)}</CardText>
      </View>
      <CardText variant="small" numberOfLines={3}>
        {t('share.disclaimer')}
      </CardText>
    </>
  );
}

/** Numbers and fixed labels only: never a message, nor any sentence of a reading. */
export function ShareCard({ ref, analysis, reading, names }: ShareCardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <View ref={ref} testID="share-card" collapsable={false} style={styles.card}>
        {reading ? (
          <Score reading={reading} names={names} />
        ) : (
          <Statistics analysis={analysis} names={names} />
        )}
        <View style={styles.brand}>
          <Wordmark />
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  frame: {
    alignSelf: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.panel,
    overflow: 'hidden',
  },
  card: {
    width: CARD_WIDTH,
    height: (CARD_WIDTH * STORY_SIZE.height) / STORY_SIZE.width,
    justifyContent: 'space-between',
    paddingHorizontal: space.lg,
    paddingVertical: 40,
    backgroundColor: colors.background,
  },
  panel: {
    gap: space.md,
    padding: space.md,
    borderRadius: radius.panel,
    backgroundColor: colors.panel,
  },
  pair: { flexDirection: 'row', gap: space.xs },
  half: { flex: 1 },
  hours: { flexDirection: 'row', alignItems: 'flex-end', gap: 2, height: 52 },
  hour: { flex: 1, minHeight: 2, borderRadius: 2 },
  ring: {
    alignSelf: 'center',
    justifyContent: 'center',
    width: 168,
    height: 168,
    borderWidth: 10,
    borderColor: colors.other,
    borderRadius: radius.pill,
    backgroundColor: colors.otherWash,
  },
  brand: { alignItems: 'center' },
}));
