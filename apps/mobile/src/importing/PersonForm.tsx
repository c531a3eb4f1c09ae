import { SIDES } from '@warmread/contracts';
import { Section, Text, TextField } from '@warmread/design';
import type { ReactElement } from 'react';

import { useWording } from '../i18n';
import type { PersonFields } from './participants';

const MAX_NICKNAME = 60;
const MAX_NAME_LIST = 300;

interface PersonFormProps {
  fields: PersonFields;
  /** The nickname that applies when none is typed. */
  defaultNickname?: string;
  onChange: (fields: PersonFields) => void;
}

export function PersonForm({ fields, defaultNickname, onChange }: PersonFormProps): ReactElement {
  const { t } = useWording();
  return (
    <>
      <TextField
        label={t('participants.nickname')}
        hint={t('participants.nicknameHint')}
        placeholder={defaultNickname}
        maxLength={MAX_NICKNAME}
        value={fields.nickname}
        onChangeText={nickname => onChange({ ...fields, nickname })}
      />
      <Section caption={t('participants.hide')}>
        <Text variant="small">{t('participants.hideHint')}</Text>
        {SIDES.map(side => (
          <TextField
            key={side}
            label={t(`participants.hideFor.${side}`)}
            maxLength={MAX_NAME_LIST}
            value={fields.hiddenNames[side]}
            onChangeText={names =>
              onChange({ ...fields, hiddenNames: { ...fields.hiddenNames, [side]: names } })
            }
          />
        ))}
      </Section>
    </>
  );
}
