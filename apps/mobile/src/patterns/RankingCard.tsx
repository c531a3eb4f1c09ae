import type { BySide } from '@warmread/contracts';
import { Panel, space, Text } from '@warmread/design';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NOTHING, useWording } from '../i18n';
import { SideColumns } from '../stats';

interface RankingCardProps<Item extends 'emoji' | 'word'> {
  item: Item;
  /** Most used first. */
  ranking: BySide<readonly (Record<Item, string> & { count: number })[]>;
  name: string;
}

export function RankingCard<Item extends 'emoji' | 'word'>({
  item,
  ranking,
  name,
}: RankingCardProps<Item>): ReactElement {
  const { t, format } = useWording();
  const kind: 'emoji' | 'word' = item;
  const whose = ranking.other.length > 0 ? 'other' : 'self';
  const top: string | undefined = ranking[whose][0]?.[item];

  return (
    <Panel
      caption={t(`patterns.${kind}.title`)}
      headline={
        top === undefined
          ? t(`patterns.${kind}.none`)
          : t(`patterns.${kind}.${whose}`, { name, top })
      }
    >
      {top !== undefined && (
        <SideColumns name={name} values={ranking}>
          {(entries, side) =>
            entries.length === 0 ? (
              <Text>{NOTHING}</Text>
            ) : (
              entries.map(entry => (
                <View key={entry[item]} style={styles.entry}>
                  <Text variant={kind === 'emoji' ? 'heading' : 'body'} style={styles.item}>
                    {entry[item]}
                  </Text>
                  <Text variant="strong" color={side}>
                    {format.number(entry.count)}
                  </Text>
                </View>
              ))
            )
          }
        </SideColumns>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  item: { flexShrink: 1 },
});
