// One of setup's five questions, worded for the goal and status given so far.
import type { ReactElement } from 'react';
import { ErrorLine } from '@/components/ui/Field';
import type { SetupForm, SetupQuestion } from '@/hooks/use-setup-form';
import { problemText, useWording } from '@/hooks/use-wording';
import type { Day } from '@/lib/dates/day';
import { CERTIFICATIONS, GOALS, STATUSES, WORKPLACES } from '@/lib/model/choices';
import { toggleCertification } from '@/lib/setup/answers';
import { ChoiceList, type ChoiceListProps } from './ChoiceList';
import { GOAL_ICONS, STATUS_ICONS, WORKPLACE_ICONS } from './icons';
import { Prompt } from './Prompt';
import { TargetDateField } from './TargetDateField';

interface Props {
  question: SetupQuestion;
  form: SetupForm;
  today: Day;
}

export function QuestionPage({
  question,
  form: { answers, errors, answer },
  today,
}: Props): ReactElement {
  const wording = useWording();
  const { setup } = wording;
  // The pages that need the goal cannot be reached without one.
  const { goal = 'jobChange', certifications = [] } = answers;
  const goalWords = wording.goals[goal];

  const choose = <T extends string>(why: string, list: ChoiceListProps<T>): ReactElement => (
    <>
      <Prompt question={list.label} why={why} />
      {errors[question] && <ErrorLine text={setup.chooseOne} />}
      <ChoiceList {...list} />
    </>
  );

  switch (question) {
    case 'goal':
      return choose(setup.goalWhy, {
        label: setup.goalQuestion,
        values: GOALS,
        words: wording.goals,
        icons: GOAL_ICONS,
        large: true,
        chosen: answers.goal,
        onPress: (value) => answer(question, value),
      });
    case 'employmentStatus':
      return choose(setup.statusWhy, {
        label: setup.statusQuestion,
        values: STATUSES,
        words: wording.statuses,
        icons: STATUS_ICONS,
        chosen: answers.employmentStatus,
        onPress: (value) => answer(question, value),
      });
    case 'workplaceType':
      return choose(goalWords.workplaceWhy, {
        label: goalWords.workplaceQuestion,
        values: WORKPLACES,
        words: wording.workplaces,
        icons: WORKPLACE_ICONS,
        chosen: answers.workplaceType,
        onPress: (value) => answer(question, value),
      });
    case 'certifications':
      return choose(
        goal === 'licenseProcedure' ? setup.certificationWhyForProcedure : setup.certificationWhy,
        {
          label:
            answers.employmentStatus === 'student'
              ? setup.certificationQuestionForStudents
              : setup.certificationQuestion,
          values: CERTIFICATIONS,
          words: wording.certifications,
          chosen: certifications,
          onPress: (value) => answer(question, toggleCertification(certifications, value)),
        },
      );
    case 'targetDate':
      return (
        <>
          <Prompt question={goalWords.targetQuestion} why={goalWords.targetWhy} />
          <TargetDateField
            goal={goal}
            value={answers.targetDate ?? ''}
            today={today}
            error={problemText(errors.targetDate, wording)}
            onChange={(day) => answer(question, day)}
          />
        </>
      );
  }
}
