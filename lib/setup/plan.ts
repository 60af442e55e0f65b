// Turns setup's answers into dated papers.
import type { Day } from '@/lib/dates/day';
import { dueDateFor } from '@/lib/deadlines/target';
import type { Language } from '@/lib/model/choices';
import type { Answers } from './answers';
import { offersFor } from './offer';

export interface PlannedItem {
  templateKey: string;
  title: string;
  categoryId: string;
  offsetDays: number;
  dueDate: Day;
}

/** The items that Finish creates when nothing is unticked, earliest first. */
export function planChecklist(answers: Answers, today: Day, language: Language): PlannedItem[] {
  return offersFor(answers)
    .map(({ rule, offsetDays }) => ({
      templateKey: rule.key,
      title: rule.title[language],
      categoryId: rule.categoryId,
      offsetDays,
      dueDate: dueDateFor(answers.targetDate, offsetDays, today),
    }))
    .sort((a, b) => b.offsetDays - a.offsetDays);
}
