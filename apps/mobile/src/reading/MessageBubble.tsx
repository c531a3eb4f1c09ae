import type { MaskedMessage } from '@warmread/chat';
import { radius, space, Text, themedStyles, Touchable } from '@warmread/design';
import { Fragment, type ReactElement } from 'react';

import { useWording } from '../i18n';

interface MessageBubbleProps {
  message: MaskedMessage;
  included: boolean;
  onToggle: () => void;
}

export function MessageBubble({ message, included, onToggle }: MessageBubbleProps): ReactElement {
  const styles = useStyles();
  const { t } = useWording();
  const { sender, text, masks } = message;
  const side = sender === 'A' ? 'self' : 'other';
  const ink = included ? 'text' : 'muted';

  return (
    <Touchable
      role="checkbox"
      aria-checked={included}
      style={[styles.bubble, styles[side], included && styles.included]}
      onPress={onToggle}
    >
      <Text variant="label" color={included ? side : 'muted'}>
        {included ? sender : t('preview.leftOut', { sender })}
      </Text>
      <Text color={ink} style={!included && styles.struck}>
        {masks.map(({ start, end }, index) => (
          <Fragment key={start}>
            {text.slice(masks[index - 1]?.end ?? 0, start)}
            <Text color={ink} style={included && styles.mask}>
              {text.slice(start, end)}
            </Text>
          </Fragment>
        ))}
        {text.slice(masks.at(-1)?.end ?? 0)}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  bubble: {
    maxWidth: '88%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: colors.raised,
    borderRadius: radius.panel,
  },
  self: { alignSelf: 'flex-end' },
  other: { alignSelf: 'flex-start' },
  included: { backgroundColor: colors.raised },
  struck: { textDecorationLine: 'line-through' },
  mask: { backgroundColor: colors.nightWash },
}));
