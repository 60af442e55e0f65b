import { describe, expect, it } from 'vitest';
import { BLANK_FORM } from '@/lib/checklist/draft';
import { observable } from '@/lib/observable';
import { createFinder } from '@/store/finder';
import { anItem, TODAY } from './support/builders';
import { aPhone, launch } from './support/phone';
import { aBackup } from './support/saved';

async function openDocuments() {
  const { store, actions } = await launch(aPhone());
  await actions.restore(
    aBackup([
      anItem({ id: 'resume', title: 'Resume', categoryId: 'application', dueDate: TODAY }),
      anItem({ id: 'check', title: 'Health check', categoryId: 'health', dueDate: '2027-02-01' }),
      anItem({ id: 'card', title: 'Health card', categoryId: 'health', state: 'done' }),
    ]),
  );
  const today = observable(TODAY);
  const finder = createFinder(store, today);
  const rows = (): string[] =>
    finder.listing.get().rows.map((row) => (typeof row === 'string' ? row : `#${row.category.id}`));
  return { actions, today, finder, rows };
}

describe('the Documents finder', () => {
  it('combines the query with the chips (acceptance check 5)', async () => {
    const { finder, rows } = await openDocuments();
    finder.setQuery('health');
    finder.toggleChip('state', 'done');
    expect(rows()).toEqual(['#health', 'card']);
    finder.clear();
    expect(rows()).toEqual(['#health', 'check', 'card', '#application', 'resume']);
  });

  it.each(['query', 'chip'])('keeps a tapped row until the %s changes', async (control) => {
    const { actions, today, finder, rows } = await openDocuments();
    finder.toggleChip('state', 'todo');
    const before = finder.listing.get().rows;
    await actions.cycleState('check');
    expect(finder.listing.get().rows).toBe(before);
    expect(finder.listing.get().counts.state.get('todo')).toBe(1);
    today.set('2027-01-11');
    expect(rows()).toContain('check');
    if (control === 'query') finder.setQuery('e');
    else finder.toggleChip('state', 'done');
    expect(rows()).not.toContain('check');
  });

  it('opens folded groups for a search, and folds them again after it', async () => {
    const { finder, rows } = await openDocuments();
    finder.toggleFold('health');
    finder.setQuery('check');
    expect(rows()).toEqual(['#health', 'check']);
    expect(finder.reveal('resume')).toBe(false);
    finder.setQuery('');
    expect(rows()).toEqual(['#health', '#application', 'resume']);
    expect(finder.reveal('card')).toBe(true);
    expect(rows()).toContain('card');
  });

  it('moves items between badge chips at midnight', async () => {
    const { today, finder, rows } = await openDocuments();
    finder.toggleChip('urgency', 'overdue');
    expect(rows()).toEqual([]);
    today.set('2027-01-11');
    expect(rows()).toEqual(['#application', 'resume']);
  });

  it('drops the filter of a category that a restore took away, since its chip is gone', async () => {
    const { actions, finder, rows } = await openDocuments();
    await actions.saveCategory('tax', 'Tax');
    await actions.saveItem('slip', { ...BLANK_FORM, title: 'Slip', categoryId: 'tax' });
    finder.toggleChip('category', 'tax');
    finder.toggleChip('state', 'todo');
    await actions.restore(aBackup([anItem({ id: 'back' })]));
    expect(finder.narrowing.get().filters).toEqual({ state: ['todo'], urgency: [], category: [] });
    expect(rows()).toEqual(['#other', 'back']);
  });
});
