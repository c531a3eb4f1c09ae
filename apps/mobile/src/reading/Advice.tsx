import { BlurredLines, Button, Panel, radius, space, Text, themedStyles } from '@warmread/design';
import Copy from 'lucide-react-native/icons/copy';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useWording } from '../i18n';
import { useRuntime } from '../services';
import { showToast } from '../shell';
import type { Reading } from '../storage';
import { withNickname } from './toReading';

/** A premium reading's suggested message and point to keep in mind. */
export function Advice({ reading, name }: { reading: Reading; name: string }): ReactElement {
  const styles = useStyles();
  const { t } = useWording();
  const { clipboard } = useRuntime().services;
  const { nextMessage, keepInMind } = reading;
  const copy = (text: string): void =>
    void clipboard.copy(text).then(
      () => showToast('success', t('reading.copied')),
      () => showToast('error', t('reading.copyFailed'))
    );

  return (
    <>
      <Panel caption={t('reading.nextMessage')}>
        {nextMessage === null ? (
          <Text>{t('reading.sendNothing')}</Text>
        ) : (
          <>
            <View style={styles.bubble}>
              <Text color="text" selectable>
                {nextMessage}
              </Text>
            </View>
            <Button
              variant="secondary"
              icon={Copy}
              label={t('reading.copy')}
              onPress={() => copy(nextMessage)}
            />
          </>
        )}
      </Panel>
      {keepInMind !== null && (
        <Panel caption={t('reading.keepInMind')}>
          <Text>{withNickname(keepInMind, name)}</Text>
        </Panel>
      )}
    </>
  );
}

export function LockedAdvice({ onUnlock }: { onUnlock?: () => void }): ReactElement {
  const { t } = useWording();
  return (
    <Panel caption={`${t('reading.nextMessage')} · ${t('reading.keepInMind')}`}>
      <BlurredLines lines={2} />
      {onUnlock && (
        <Button variant="secondary" icon={Lock} label={t('reading.unlock')} onPress={onUnlock} />
      )}
      <Text variant="small">{t(onUnlock ? 'reading.unlocksNewOnes' : 'reading.staysLocked')}</Text>
    </Panel>
  );
}

const useStyles = themedStyles(colors => ({
  bubble: {
    padding: space.md,
    borderRadius: radius.panel,
    borderBottomRightRadius: space.xs,
    backgroundColor: colors.raised,
  },
}));
