import type { Chat } from '@warmread/chat';
import { Button, Choice, Section, Text } from '@warmread/design';
import type { ReactElement } from 'react';

import { useWording } from '../i18n';
import {
  appOf,
  DateOrderChooser,
  namesOf,
  PersonChooser,
  PersonForm,
  SENDERS,
  SkippedNote,
  useParticipantsForm,
  type Participants,
  type ReadChat,
} from '../importing';
import { DiscardGuard, Page } from '../shell';
import type { Person } from '../storage';

interface ParticipantsScreenProps {
  read: ReadChat;
  people: readonly Person[];
  personId?: string;
  saving: boolean;
  onSave: (chat: Chat, participants: Participants) => void;
  onBack: () => void;
}

export function ParticipantsScreen({
  read,
  people,
  personId,
  saving,
  onSave,
  onBack,
}: ParticipantsScreenProps): ReactElement {
  const { t, format } = useWording();
  const form = useParticipantsForm(read, people, personId);
  const { chat, self, person, fields } = form;
  const facts = [
    t(`messenger.${appOf(chat.messenger)}`),
    t('common.messages', { count: chat.messages.count }),
    format.range(chat.firstMessageAt, chat.lastMessageAt),
  ];

  return (
    <Page
      title={t('participants.title')}
      footer={
        <Button
          label={t(self === null ? 'participants.pickFirst' : 'participants.save')}
          disabled={self === null}
          busy={saving}
          onPress={() => self !== null && onSave(chat, { self, person, ...fields })}
        />
      }
      onBack={onBack}
    >
      <Text variant="small" centered>
        {facts.join(' · ')}
      </Text>
      <SkippedNote count={chat.skipped} />
      <Section role="radiogroup" caption={t('participants.whichIsYou')}>
        {SENDERS.map(sender => (
          <Choice
            key={sender}
            title={chat.names[sender]}
            badge={sender === self ? t('participants.thisIsMe') : undefined}
            selected={sender === self}
            onSelect={() => form.set({ self: sender })}
          />
        ))}
      </Section>
      {read.swapped && (
        <DateOrderChooser
          chats={[read.chat, read.swapped]}
          selected={chat}
          onSelect={chosen => form.set({ chat: chosen })}
        />
      )}
      {people.length > 0 && (
        <PersonChooser
          people={people}
          suggested={form.suggested}
          selected={person}
          onSelect={form.linkTo}
        />
      )}
      <PersonForm
        fields={fields}
        defaultNickname={
          person?.nickname ?? (self === null ? undefined : namesOf(chat, self).other)
        }
        onChange={typed => form.set({ fields: typed })}
      />
      <DiscardGuard active={form.hasTypedText && !saving} />
    </Page>
  );
}
