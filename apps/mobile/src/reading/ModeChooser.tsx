import { MAX_SENT_MESSAGES, readingModeSchema } from '@warmread/contracts';
import { Choice, Note, space } from '@warmread/design';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWording } from '../i18n';
import type { Draft } from './useDraft';

export function ModeChooser({ draft }: { draft: Draft }): ReactElement {
  const { t } = useWording();
  return (
    <>
      <View role="radiogroup" aria-label={t('consent.choose')} style={styles.modes}>
        {readingModeSchema.options.map(mode => (
          <Choice
            key={mode}
            title={t(`consent.${mode}.title`)}
            detail={t(`consent.${mode}.detail`, { count: MAX_SENT_MESSAGES })}
            selected={mode === draft.mode}
            onSelect={() => draft.setMode(mode)}
          />
        ))}
      </View>
      {!draft.request && <Note icon={Info} text={t('consent.messagesGone')} />}
      {draft.request?.mode === 'full' && (
        <Note icon={TriangleAlert} color="warning" text={t('consent.maskingCanMiss')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  modes: { gap: space.sm },
});
