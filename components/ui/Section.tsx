// A titled part of a page.
import type { ReactElement, ReactNode } from 'react';
import { AppText } from './AppText';
import { Stack } from './Stack';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Stack gap="sm">
      <AppText variant="section" role="heading" aria-level={2}>
        {title}
      </AppText>
      {children}
    </Stack>
  );
}
