// Picks the target date, and reads it back with its weekday, era year and days left.
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { ChipPicker } from '@/components/ui/ChipPicker';
import { DateBox } from '@/components/ui/DateBox';
import { Field } from '@/components/ui/Field';
import { Panel } from '@/components/ui/Panel';
import { TONE } from '@/constants/tokens';
import { useWording } from '@/hooks/use-wording';
import { type Day, daysUntil, isDay } from '@/lib/dates/day';
import { describeDay, describeEraYear } from '@/lib/dates/describe';
import { quickPicks } from '@/lib/deadlines/target';
import type { Goal } from '@/lib/model/choices';

interface Props {
  goal: Goal;
  /** Empty until a day is chosen. */
  value: Day;
  today: Day;
  error: string | undefined;
  onChange: (day: Day) => void;
}

export function TargetDateField({ goal, value, today, error, onChange }: Props): ReactElement {
  const wording = useWording();
  const label = wording.goals[goal].target;
  const picks = quickPicks(goal, today).map(({ day, inDays }) => ({
    value: day,
    label: inDays === null ? wording.setup.nextApril : wording.setup.inDays(inDays),
  }));

  return (
    <>
      <Field label={label} error={error}>
        <DateBox
          label={label}
          value={value || null}
          today={today}
          earliest={today}
          isInvalid={error !== undefined}
          onChange={(day) => onChange(day ?? '')}
        />
      </Field>
      <ChipPicker label={wording.dates.choose} options={picks} value={value} onChange={onChange} />
      {isDay(value) && value >= today && (
        <Panel tone="blue" aria-live="polite">
          <AppText variant="pageTitle" color={TONE.blue.text}>
            {wording.home.countdown(daysUntil(value, today))}
          </AppText>
          <AppText>{`${describeDay(value, wording)} · ${describeEraYear(value, wording)}`}</AppText>
        </Panel>
      )}
    </>
  );
}
