import type { Chat } from '@warmread/chat';
import { Choice, Section, Text } from '@warmread/design';
import type { ReactElement } from 'react';

import { useWording } from '../i18n';

interface DateOrderChooserProps {
  /** One export, read in each order. */
  chats: readonly Chat[];
  selected: Chat;
  onSelect: (chat: Chat) => void;
}

export function DateOrderChooser({
  chats,
  selected,
  onSelect,
}: DateOrderChooserProps): ReactElement {
  const { t, format } = useWording();
  return (
    <Section role="radiogroup" caption={t('participants.dates')}>
      <Text variant="small">{t('participants.datesHint')}</Text>
      {chats.map(chat => (
        <Choice
          key={chat.guessedDateOrder}
          title={format.range(chat.firstMessageAt, chat.lastMessageAt)}
          detail={chat.guessedDateOrder ? t(`participants.${chat.guessedDateOrder}`) : undefined}
          selected={chat === selected}
          onSelect={() => onSelect(chat)}
        />
      ))}
    </Section>
  );
}
