import type { ReadingRequest } from '@warmread/contracts';
import { Tabs, Text } from '@warmread/design';
import { useState, type ReactElement } from 'react';

import { useWording } from '../i18n';
import { Sheet } from '../shell';
import { MessageBubble } from './MessageBubble';
import { RequestStats } from './RequestStats';
import type { Draft } from './useDraft';

const TABS = { full: ['messages', 'stats', 'raw'], statsOnly: ['stats', 'raw'] } as const;

interface PreviewSheetProps {
  draft: Draft;
  request: ReadingRequest;
  onClose: () => void;
}

export function PreviewSheet({ draft, request, onClose }: PreviewSheetProps): ReactElement {
  const { t } = useWording();
  const tabs = TABS[request.mode];
  const [tab, setTab] = useState<(typeof TABS.full)[number]>(tabs[0]);

  return (
    <Sheet
      title={t('preview.title')}
      header={
        <Tabs
          options={tabs}
          selected={tab}
          labelOf={option => t(`preview.tab.${option}`)}
          onSelect={setTab}
        />
      }
      onClose={onClose}
    >
      <Text variant="small">{t(`preview.hint.${tab}`, { name: draft.name })}</Text>
      {tab === 'messages' &&
        draft.messages.map(message => (
          <MessageBubble
            key={message.key}
            message={message}
            included={!draft.leftOut.includes(message.key)}
            onToggle={() => draft.toggle(message)}
          />
        ))}
      {tab === 'messages' && draft.messages.length === 0 && <Text>{t('preview.noMessages')}</Text>}
      {tab === 'stats' && <RequestStats request={request} />}
      {tab === 'raw' && (
        <Text variant="small" color="body" selectable>
          {JSON.stringify(request, null, 2)}
        </Text>
      )}
    </Sheet>
  );
}
