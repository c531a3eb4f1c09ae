import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';

import { Note } from './Note';
import { Touchable } from './Touchable';

interface CheckboxProps {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function Checkbox({ label, checked, onChange }: CheckboxProps): ReactElement {
  return (
    <Touchable role="checkbox" aria-checked={checked} onPress={() => onChange(!checked)}>
      <Note
        icon={checked ? SquareCheck : Square}
        color={checked ? 'accent' : 'muted'}
        text={label}
      />
    </Touchable>
  );
}
