import { Choice, Section, TextField } from '@warmread/design';
import { useState, type ReactElement } from 'react';

import { useWording } from '../i18n';
import type { Person } from '../storage';

/** With more people than this, the rest are found by searching. */
const LISTED = 4;

interface PersonChooserProps {
  people: readonly Person[];
  suggested: Person | null;
  selected: Person | null;
  onSelect: (person: Person | null) => void;
}

export function PersonChooser({
  people,
  suggested,
  selected,
  onSelect,
}: PersonChooserProps): ReactElement {
  const { t } = useWording();
  const [search, setSearch] = useState('');
  const wanted = search.trim().toLowerCase();
  const found = people
    .filter(({ nickname }) => nickname.toLowerCase().includes(wanted))
    .slice(0, LISTED);
  const listed = [...new Set([suggested, ...found, selected])].filter(person => person !== null);

  return (
    <>
      <Section role="radiogroup" caption={t('participants.saveUnder')}>
        <Choice
          title={t('participants.newPerson')}
          selected={selected === null}
          onSelect={() => onSelect(null)}
        />
        {listed.map(person => (
          <Choice
            key={person.id}
            title={person.nickname}
            detail={person === suggested ? t('participants.addsToHistory') : undefined}
            selected={person === selected}
            onSelect={() => onSelect(person)}
          />
        ))}
      </Section>
      {people.length > LISTED && (
        <TextField label={t('participants.search')} value={search} onChangeText={setSearch} />
      )}
    </>
  );
}
