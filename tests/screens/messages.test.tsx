// The specification's own words. The other files check that each shows at its moment.
import { en } from '@/constants/wording/en';
import { expectText, launchWith } from './support/app';

test.each([
  ['Start setup', en.home.startSetup],
  ['Finish', en.setup.finish],
  ['Add missing items', en.setup.modes.add.name],
  ['Replace generated items', en.setup.modes.replace.name],
  ['No matches', en.documents.noMatches],
  ['Paste & extract', en.extract.title],
  ['Nothing to paste', en.extract.nothingToPaste],
  ['No dates or numbers found', en.extract.nothingFound],
  ['File is not a valid backup', en.restore.invalid],
  ['Replace all', en.restore.replaceAll],
  ['Remove Ads', en.purchase.title],
  ['Store unavailable, try later', en.purchase.unavailable],
])('English says "%s"', (specified, worded) => {
  expect(worded).toBe(specified);
});

test('progress reads "—" with no items', async () => {
  await launchWith([]);
  expectText('—');
});
