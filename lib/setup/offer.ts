// Which rules a situation is offered, and which extras could add to them.
import { type Certification, type Extra, EXTRAS } from '@/lib/model/choices';
import type { Answers, Situation } from './answers';
import { CATALOGUE } from './catalogue';
import { LICENSES } from './catalogue/licenses';
import type { Audience, TemplateRule } from './rule';

/** Students and license applicants who name no license are taken to mean RN. */
export function assumesRN({ goal, employmentStatus, certifications }: Situation): boolean {
  const needsLicense =
    goal === 'licenseProcedure' || (employmentStatus === 'student' && goal !== 'certRenewal');
  return needsLicense && !LICENSES.some(({ cert }) => certifications.includes(cert));
}

function fitting(situation: Situation): (audience: Audience) => boolean {
  const held: readonly Certification[] = assumesRN(situation)
    ? [...situation.certifications, 'RN']
    : situation.certifications;
  return ({ goals, statuses, workplaces, requiresCert, unlessCert }) =>
    goals.includes(situation.goal) &&
    (statuses?.includes(situation.employmentStatus) ?? true) &&
    (workplaces?.includes(situation.workplaceType) ?? true) &&
    (requiresCert?.some((cert) => held.includes(cert)) ?? true) &&
    !(unlessCert && held.includes(unlessCert));
}

/** The switches worth showing: each is named by a rule that fits. */
export function fittingExtras(situation: Situation): Extra[] {
  const audiences = CATALOGUE.flatMap((rule) => rule.offeredTo).filter(fitting(situation));
  return EXTRAS.filter((extra) => audiences.some((audience) => audience.extra === extra));
}

/** Some of these may not fit the situation, and then have no effect. */
export function defaultExtras({ goal, employmentStatus }: Partial<Situation>): Extra[] {
  const isBackFromLeave = goal === 'returnToWork' && employmentStatus === 'onLeave';
  return [
    employmentStatus === 'student' ? 'firstLicense' : 'nameChange',
    'advancedMidwife',
    ...(isBackFromLeave ? (['childcare'] as const) : []),
  ];
}

export function activeExtras(answers: Omit<Answers, 'targetDate'>): Extra[] {
  const switchedOn = answers.extras ?? defaultExtras(answers);
  return fittingExtras(answers).filter((extra) => switchedOn.includes(extra));
}

export interface Offer {
  rule: TemplateRule;
  offsetDays: number;
}

export function offersFor(answers: Omit<Answers, 'targetDate'>): Offer[] {
  const fits = fitting(answers);
  const extras = activeExtras(answers);
  const applies = (audience: Audience): boolean =>
    fits(audience) &&
    (!audience.extra || extras.includes(audience.extra)) &&
    !(audience.unlessExtra && extras.includes(audience.unlessExtra));

  return CATALOGUE.flatMap((rule) => {
    const audience = rule.offeredTo.find(applies);
    return audience ? [{ rule, offsetDays: rule.offsetDays + (audience.leadDays ?? 0) }] : [];
  });
}

/** Nothing that the answers name can be renewed, since a nursing license never expires. */
export function hasOnlyLicenses({ goal, certifications }: Situation): boolean {
  return goal === 'certRenewal' && !certifications.includes('specialist');
}
