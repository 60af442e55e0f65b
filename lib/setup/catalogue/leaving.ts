// Leaving an employer. The offsets assume that the old job ends the day before the target date.
import type { TemplateRule } from '@/lib/setup/rule';
import { BETWEEN_JOBS, EXPERIENCED_HIRES, LEAVERS } from './audiences';

export const LEAVING: readonly TemplateRule[] = [
  {
    key: 'notice-to-manager',
    title: {
      ja: '就業規則の確認と退職の申し出',
      en: 'Tell your manager you will leave (退職の申し出)',
    },
    guide: {
      ja: '就業規則で申し出の時期を確かめ、直属の上司に伝えます。1〜3か月前、またはそれより早くとする職場もあります。',
      en: 'Check the notice period in the work rules, then tell your direct manager. Workplaces ask for one to three months, or more.',
    },
    categoryId: 'employment',
    offsetDays: 45,
    offeredTo: LEAVERS,
  },
  {
    key: 'resignation-letter',
    title: { ja: '退職届（退職願）', en: 'Resignation letter (退職届)' },
    guide: {
      ja: '自分で書くか、勤務先の様式を使います。期間の定めのない契約は民法上、申し出から2週間で終了しますが、有期契約や公務員は扱いが異なります。',
      en: 'Write it yourself or use the employer’s form. By law an open-ended contract ends two weeks after notice; fixed terms and public posts differ.',
    },
    categoryId: 'employment',
    offsetDays: 35,
    offeredTo: LEAVERS,
  },
  {
    key: 'retirement-pay-form',
    title: {
      ja: '退職所得の申告書（退職金がある場合）',
      en: 'Retirement pay tax form, if paid (退職所得の申告書)',
    },
    guide: {
      ja: '「退職所得の受給に関する申告書」を、退職金が支払われるまでに今の勤務先へ出します。用紙は通常、勤務先が用意します。',
      en: 'Give it to your current employer before any retirement pay is paid. They usually supply the form.',
    },
    categoryId: 'employment',
    offsetDays: 14,
    offeredTo: LEAVERS,
  },
  {
    key: 'resident-tax',
    title: { ja: '住民税の納め方の確認', en: 'Resident tax handover (住民税)' },
    guide: {
      ja: '今の勤務先に伝えれば、次の勤務先で天引きを続けられます。そうでない場合、1〜4月の退職では残りが一括で引かれます。',
      en: 'Ask your current employer to pass the deductions on to the next. Otherwise, leaving from January to April means that the rest is deducted at once.',
    },
    categoryId: 'employment',
    offsetDays: 14,
    offeredTo: LEAVERS,
  },
  {
    key: 'loaned-items',
    title: {
      ja: '貸与品の返却（職員証・白衣・鍵）',
      en: 'Return staff ID, uniform and keys (貸与品の返却)',
    },
    guide: {
      ja: '最終出勤日までに今の勤務先へ返します。有給休暇を使ってから辞める場合は、期限をその前に変えてください。',
      en: 'Hand them back by your last shift. If you take paid leave before you go, move this date earlier.',
    },
    categoryId: 'employment',
    offsetDays: 1,
    offeredTo: LEAVERS,
  },
  {
    key: 'eligibility-paper-return',
    title: {
      ja: '資格確認書の返却（持っている場合）',
      en: 'Return insurance paper, if held (資格確認書)',
    },
    guide: {
      ja: '有効期限内のものを、家族の分も含めて資格喪失から5日以内に勤務先へ返します。使えるのは退職日までです。',
      en: 'Return any that is still valid, your dependants’ too, within five days of losing cover. It works only through your last day.',
    },
    categoryId: 'health',
    offsetDays: 1,
    legal: true,
    offeredTo: LEAVERS,
  },
  {
    key: 'employment-insurance-card',
    title: { ja: '雇用保険被保険者証', en: 'Employment insurance card (雇用保険被保険者証)' },
    guide: {
      ja: '前の勤務先から受け取り、新しい勤務先へ出します。見つからないときはハローワークで再交付できます。',
      en: 'It comes from your previous employer and goes to the new one. Hello Work reissues a lost one.',
    },
    categoryId: 'employment',
    offsetDays: 3,
    offeredTo: EXPERIENCED_HIRES,
  },
  {
    key: 'withholding-slip',
    title: { ja: '源泉徴収票', en: 'Withholding slip (源泉徴収票)' },
    guide: {
      ja: '前の勤務先が退職から1か月以内に交付します。届いたら、年末調整のために新しい勤務先へ出します。',
      en: 'Your previous employer must issue it within a month of your leaving. Pass it on for the year-end tax adjustment.',
    },
    categoryId: 'employment',
    offsetDays: -30,
    offeredTo: LEAVERS,
  },
  {
    key: 'earlier-withholding-slip',
    title: {
      ja: '源泉徴収票（同じ年に給与があった場合）',
      en: 'Withholding slip, if paid that year (源泉徴収票)',
    },
    guide: {
      ja: '入職する年に別の勤務先から給与を受けていれば、年末調整に必要です。手元になければ前の勤務先に頼みます。',
      en: 'The year-end tax adjustment needs it if another employer paid you in the year that you start. Ask them for a copy if you have none.',
    },
    categoryId: 'employment',
    offsetDays: 7,
    offeredTo: BETWEEN_JOBS,
  },
  {
    key: 'nurse-center-leaving',
    title: { ja: 'ナースセンターへの届出（とどけるん）', en: 'Nurse center notice (とどけるん)' },
    guide: {
      ja: '離職したときの努力義務で、期限や罰則はありません。次の職場が決まっていても対象で、オンラインでも届け出られます。',
      en: 'Nurses who leave a post are asked to file it, even with the next job lined up. It has no deadline or penalty, and can be done online.',
    },
    categoryId: 'other',
    offsetDays: -7,
    offeredTo: [{ goals: ['jobChange'], statuses: ['employed', 'onLeave', 'notWorking'] }],
  },
];
