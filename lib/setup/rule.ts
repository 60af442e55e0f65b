// The shape of a catalogue rule.
import type {
  Bilingual,
  Certification,
  Extra,
  Goal,
  SeededCategoryId,
  Status,
  Workplace,
} from '@/lib/model/choices';

/** One kind of nurse. Every condition given must hold; one left out means "any". */
export interface Audience {
  goals: readonly Goal[];
  statuses?: readonly Status[];
  workplaces?: readonly Workplace[];
  /** At least one of these. */
  requiresCert?: readonly Certification[];
  unlessCert?: Certification;
  extra?: Extra;
  unlessExtra?: Extra;
  /** Brings the rule's date forward by this many days for this audience. */
  leadDays?: number;
}

export interface TemplateRule {
  /** A document plus its purpose. Items store it, so it never changes. */
  key: string;
  title: Bilingual;
  /** Who issues it, how long it takes, and any legal limit. */
  guide: Bilingual;
  categoryId: SeededCategoryId;
  /** Days before the target date; negative for a paper that comes after it. */
  offsetDays: number;
  /** Obtained more than this many days before the target, the paper is too old. */
  validDays?: number;
  /** The offset stands for a legal limit. */
  legal?: true;
  /** Offered to anyone in at least one of these. */
  offeredTo: readonly Audience[];
}
