import type { DateRange } from '@warmread/chat';
import { Button, Choice, Dialog, Panel, Row, Section, Tabs, Text } from '@warmread/design';
import { useState, type ReactElement } from 'react';

import { useWording } from '../i18n';
import type { Analysis } from '../storage';
import { SPANS, withMonth, type RangeChoice } from './dateRange';

const ENDS = ['from', 'to'] as const;

interface RangeChooserProps {
  analysis: Analysis;
  choice: RangeChoice;
  /** The days that the choice comes to. */
  range: DateRange;
  onChange: (choice: RangeChoice) => void;
}

export function RangeChooser({
  analysis,
  choice,
  range,
  onChange,
}: RangeChooserProps): ReactElement {
  const { t, format } = useWording();
  const [editing, setEditing] = useState<keyof DateRange | null>(null);
  const close = (): void => setEditing(null);
  const pick = (end: keyof DateRange, month: string): void => {
    onChange(withMonth(choice, end, month));
    close();
  };

  return (
    <Panel>
      <Tabs
        options={SPANS}
        selected={choice.span}
        labelOf={span => t(`patterns.range.${span}`)}
        onSelect={span => onChange({ ...choice, span })}
      />
      {choice.span === 'custom' &&
        ENDS.map(end => (
          <Row
            key={end}
            title={t(`patterns.range.${end}`)}
            detail={format.month(choice[end])}
            onPress={() => setEditing(end)}
          />
        ))}
      <Text variant="small" centered aria-live="polite">
        {format.range(range.from, range.to)}
      </Text>
      {editing && (
        <Dialog title={t(`patterns.range.${editing}`)} onDismiss={close}>
          <Section role="radiogroup" caption={t('patterns.range.month')}>
            {analysis.patterns.months.map(({ month }) => (
              <Choice
                key={month}
                title={format.month(month)}
                selected={month === choice[editing]}
                onSelect={() => pick(editing, month)}
              />
            ))}
          </Section>
          <Button variant="ghost" label={t('common.cancel')} onPress={close} />
        </Dialog>
      )}
    </Panel>
  );
}
