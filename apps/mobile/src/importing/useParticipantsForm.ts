import type { Chat, Sender } from '@warmread/chat';
import { useEffect, useState } from 'react';

import { useRuntime } from '../services';
import type { Person } from '../storage';
import { fieldsOf, isEdited, recognise, relink, type PersonFields } from './participants';
import type { ReadChat } from './readFiles';

interface FormValues {
  chat: Chat;
  self: Sender | null;
  person: Person | null;
  fields: PersonFields;
}

export interface ParticipantsForm extends FormValues {
  /** The Person who was preselected. */
  suggested: Person | null;
  hasTypedText: boolean;
  set: (values: Partial<Omit<FormValues, 'person'>>) => void;
  linkTo: (person: Person | null) => void;
}

/** `personId` is the Person whose screen the import began on, if any. */
export function useParticipantsForm(
  { chat }: ReadChat,
  people: readonly Person[],
  personId?: string
): ParticipantsForm {
  const [initial] = useState((): FormValues => {
    const asked = people.filter(({ id }) => id === personId);
    const known = recognise(chat, [...asked, ...people]);
    const person = known?.person ?? asked[0] ?? null;
    return { chat, self: known?.self ?? chat.exporter, person, fields: fieldsOf(person) };
  });
  const [values, setValues] = useState(initial);

  const { typing } = useRuntime().importer;
  const hasTypedText = isEdited(values.fields, values.person);
  useEffect(() => {
    typing.setState(hasTypedText);
    return () => typing.setState(false);
  }, [typing, hasTypedText]);

  return {
    ...values,
    suggested: initial.person,
    hasTypedText,
    set: changed => setValues(last => ({ ...last, ...changed })),
    linkTo: person =>
      setValues(last => ({ ...last, person, fields: relink(last.fields, last.person, person) })),
  };
}
