// Searches titles and notes. Every word of the query must match.
import type { Item } from '@/lib/model/records';
import { fold } from './words/fold';
import { matcherFor, type WordMatcher } from './words/matcher';

/** The consonants of a kana still being typed in romaji, as in めんk or りれきsh. */
const HALF_TYPED =
  /([ぁ-ヿ一-鿿ｦ-ﾟ]\s*)[b-df-hj-np-tv-zｂ-ｄｆ-ｈｊ-ｎｐ-ｔｖ-ｚ]{1,3}$|^[ｂ-ｄｆ-ｈｊ-ｎｐ-ｔｖ-ｚ]{1,2}$/;

// Items are never changed in place, so each is folded once.
const foldedTexts = new WeakMap<Item, string>();

function foldedText(item: Item): string {
  let text = foldedTexts.get(item);
  if (text === undefined) {
    text = fold(`${item.title}\n${item.notes}`);
    foldedTexts.set(item, text);
  }
  return text;
}

export interface SearchResult {
  hits: readonly Item[];
  /** One for each word that was searched for; none for a blank query. */
  matchers: readonly WordMatcher[];
}

function searchAsTyped(items: readonly Item[], query: string): SearchResult {
  const matchers = [...new Set(fold(query).match(/\S+/g))].map(matcherFor);
  const hits = matchers.reduce(
    (left, matcher) => left.filter((item) => matcher(foldedText(item))),
    items,
  );
  return { hits, matchers };
}

export function search(items: readonly Item[], query: string): SearchResult {
  const result = searchAsTyped(items, query);
  return result.hits.length === 0 && HALF_TYPED.test(query)
    ? searchAsTyped(items, query.replace(HALF_TYPED, '$1'))
    : result;
}

export function searchItems(items: readonly Item[], query: string): Item[] {
  return [...search(items, query).hits];
}
