// The count of what is shown, naming every active chip, since some may be scrolled out of sight.
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { PageHeader } from '@/components/ui/PageHeader';
import { useRuntime } from '@/hooks/runtime';
import { useCategories } from '@/hooks/use-checklist';
import { usePart, useReadable } from '@/hooks/use-readable';
import { filterChips } from '@/lib/checklist/chips';
import { isNarrowed } from '@/store/finder';

export function DocumentsHeader(): ReactElement {
  const { finder, wording } = useRuntime();
  const narrowing = useReadable(finder.narrowing);
  const shown = usePart(finder.listing, (listing) => listing.shown.length);
  const total = usePart(finder.listing, (listing) => listing.total);
  const activeChips = filterChips(useCategories(), wording)
    .filter(({ group, value }) => narrowing.filters[group].includes(value))
    .map(({ label }) => label)
    .join(wording.common.separator);
  const words = wording.documents;

  if (!isNarrowed(narrowing))
    return <PageHeader title={wording.tabs.Documents} subtitle={words.total(total)} />;
  return (
    <PageHeader
      title={wording.tabs.Documents}
      subtitle={[words.shownOfTotal(shown, total), activeChips].filter(Boolean).join(' · ')}
      action={<Button kind="link" label={words.clear} onPress={finder.clear} />}
    />
  );
}
