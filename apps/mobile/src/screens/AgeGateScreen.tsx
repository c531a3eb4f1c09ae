import { Button, EmptyState, Icon, Note, Panel, Screen, space, Text } from '@warmread/design';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Hand from 'lucide-react-native/icons/hand';
import MessageCircleHeart from 'lucide-react-native/icons/message-circle-heart';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWording } from '../i18n';

interface AgeGateScreenProps {
  onConfirm: () => void;
}

export function AgeGateScreen({ onConfirm }: AgeGateScreenProps): ReactElement {
  const { t } = useWording();
  const [blocked, setBlocked] = useState(false);

  if (blocked) {
    return (
      <Screen>
        <EmptyState
          icon={Hand}
          color="warning"
          title={t('age.blockedTitle')}
          body={t('age.blockedBody')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      footer={
        <>
          <Text variant="headline" role="heading" centered>
            {t('age.question')}
          </Text>
          <Button label={t('age.yes')} onPress={onConfirm} />
          <Button variant="secondary" label={t('age.no')} onPress={() => setBlocked(true)} />
        </>
      }
    >
      <View style={styles.welcome}>
        <Icon glyph={MessageCircleHeart} color="accent" size={64} />
        <Text variant="title" role="heading" centered>
          {t('common.appName')}
        </Text>
        <Text centered>{t('home.title')}</Text>
      </View>
      <Panel>
        <Note icon={ChartColumn} text={t('age.statistics')} />
        <Note icon={ShieldCheck} text={t('age.private')} />
        <Note icon={Sparkles} text={t('age.reading')} />
      </Panel>
    </Screen>
  );
}

const styles = StyleSheet.create({
  welcome: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingBottom: space.lg,
  },
});
