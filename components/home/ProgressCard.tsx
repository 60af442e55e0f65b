// How much of the list is done.
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Meter } from '@/components/ui/Meter';
import { Panel } from '@/components/ui/Panel';
import { Stack } from '@/components/ui/Stack';
import { COLOR } from '@/constants/tokens';
import { useWording } from '@/hooks/use-wording';
import type { Progress } from '@/lib/checklist/progress';

export function ProgressCard({ done, total, percent }: Progress): ReactElement {
  const { home } = useWording();
  return (
    <Panel>
      <Stack across gap="sm">
        <Stack fill>
          <AppText bold>{home.progress}</AppText>
          <AppText color={COLOR.secondary}>{home.doneOfTotal(done, total)}</AppText>
        </Stack>
        <AppText variant="pageTitle">{percent === null ? '—' : `${percent}%`}</AppText>
      </Stack>
      <Meter label={home.progress} percent={percent ?? 0} />
    </Panel>
  );
}
