// Switches for the circumstances that fit the answers.
import type { ReactElement } from 'react';
import { ErrorLine } from '@/components/ui/Field';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Toggle } from '@/components/ui/Toggle';
import { useWording } from '@/hooks/use-wording';
import { toggled } from '@/lib/collections';
import type { Extra } from '@/lib/model/choices';
import { type Answers, lacksProcedure } from '@/lib/setup/answers';
import { activeExtras, fittingExtras } from '@/lib/setup/offer';

export function ExtraSwitches({
  answers,
  onChange,
}: {
  answers: Answers;
  onChange: (extras: Extra[]) => void;
}): ReactElement {
  const { setup, extras, problems } = useWording();
  const active = activeExtras(answers);
  return (
    <Section title={setup.extrasTitle}>
      <RowGroup>
        {fittingExtras(answers).map((extra) => (
          <Toggle
            key={extra}
            label={extras[extra]}
            isOn={active.includes(extra)}
            onPress={() => onChange(toggled(active, extra))}
          />
        ))}
      </RowGroup>
      {lacksProcedure(answers) && <ErrorLine text={problems.noProcedure} />}
    </Section>
  );
}
