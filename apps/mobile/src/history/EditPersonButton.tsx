import { Button, Dialog, IconButton } from '@warmread/design';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';

import { useWording } from '../i18n';
import { fieldsOf, isEdited, PersonForm, withFields, type PersonFields } from '../importing';
import { useRuntime } from '../services';
import type { Person } from '../storage';

export function EditPersonButton({ person }: { person: Person }): ReactElement {
  const { t } = useWording();
  const { history } = useRuntime();
  const [fields, setFields] = useState<PersonFields | null>(null);
  const close = (): void => setFields(null);
  const save = (typed: PersonFields): void => {
    void history.savePerson(withFields(person, typed));
    close();
  };

  return (
    <>
      <IconButton
        icon={Pencil}
        color="muted"
        label={t('person.edit')}
        onPress={() => setFields(fieldsOf(person))}
      />
      {fields && (
        // Once something is typed, a stray tap outside no longer closes it.
        <Dialog title={t('person.edit')} onDismiss={() => isEdited(fields, person) || close()}>
          <PersonForm fields={fields} defaultNickname={person.nickname} onChange={setFields} />
          <Button label={t('common.save')} onPress={() => save(fields)} />
          <Button variant="secondary" label={t('common.cancel')} onPress={close} />
        </Dialog>
      )}
    </>
  );
}
