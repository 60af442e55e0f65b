// Every dated item, soonest first.
import type { ReactElement } from 'react';
import type { TabProps } from '@/app/routes';
import { DeadlineList } from '@/components/deadlines/DeadlineList';
import { Page } from '@/components/ui/Page';
import { PageHeader } from '@/components/ui/PageHeader';
import { useChecklist } from '@/hooks/use-checklist';
import { useToday } from '@/hooks/use-today';
import { useWording } from '@/hooks/use-wording';
import { groupDeadlines, openDeadlines } from '@/lib/deadlines/agenda';

export function DeadlinesScreen({ navigation }: TabProps): ReactElement {
  const { tabs, deadlines } = useWording();
  const { items } = useChecklist();
  const today = useToday();
  return (
    <Page
      hasList
      header={
        <PageHeader title={tabs.Deadlines} subtitle={deadlines.open(openDeadlines(items).length)} />
      }
    >
      <DeadlineList
        groups={groupDeadlines(items, today)}
        today={today}
        onOpen={(itemId) => navigation.navigate('ItemEditor', { itemId })}
      />
    </Page>
  );
}
