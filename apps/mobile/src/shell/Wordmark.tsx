import { Icon, space, Text } from '@warmread/design';
import MessageCircleHeart from 'lucide-react-native/icons/message-circle-heart';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWording } from '../i18n';

export function Wordmark(): ReactElement {
  const { t } = useWording();
  return (
    <View style={styles.wordmark}>
      <Icon glyph={MessageCircleHeart} color="accent" size={24} />
      <Text variant="headline" allowFontScaling={false}>
        {t('common.appName')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
  },
});
