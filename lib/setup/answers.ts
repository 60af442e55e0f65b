// The answers that setup collects, and what makes them complete.
import * as z from 'zod/mini';
import { toggled } from '@/lib/collections';
import type { Day } from '@/lib/dates/day';
import { targetDateSchema } from '@/lib/deadlines/target';
import { type Certification, CERTIFICATIONS, type Extra } from '@/lib/model/choices';
import { type FieldProblem, type Profile, profileSchema } from '@/lib/model/records';

export type Situation = Pick<Profile, 'goal' | 'employmentStatus' | 'workplaceType'> & {
  certifications: readonly Certification[];
};

export interface Answers extends Situation {
  targetDate: Day;
  /** Left out, the defaults for the situation apply. */
  extras?: readonly string[];
}

const PROCEDURES: readonly Extra[] = ['firstLicense', 'nameChange', 'lostLicense'];
const BUILT_ON_RN: readonly Certification[] = ['PHN', 'midwife', 'specialist'];

export function lacksProcedure({ goal, extras }: Pick<Answers, 'goal' | 'extras'>): boolean {
  return (
    goal === 'licenseProcedure' &&
    extras !== undefined &&
    !PROCEDURES.some((procedure) => extras.includes(procedure))
  );
}

export function answersSchema(today: Day): z.ZodMiniType<Answers, Answers> {
  return z
    .extend(z.omit(profileSchema, { createdAt: true, updatedAt: true }), {
      targetDate: targetDateSchema(today),
    })
    .check(
      z.refine((answers) => !lacksProcedure(answers), {
        error: 'noProcedure' satisfies FieldProblem,
        path: ['extras'],
      }),
    );
}

/** Ticking a qualification that builds on RN ticks RN too. */
export function toggleCertification(
  held: readonly Certification[],
  cert: Certification,
): Certification[] {
  const next = toggled(held, cert);
  const bringsRN = next.includes(cert) && BUILT_ON_RN.includes(cert);
  return CERTIFICATIONS.filter((each) => next.includes(each) || (bringsRN && each === 'RN'));
}
