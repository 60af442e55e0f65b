// A gap between jobs. Its limits run from the leaving day, which setup does not ask, so the guides give them.
import type { TemplateRule } from '@/lib/setup/rule';
import { BETWEEN_JOBS, LEAVERS, NEW_GRADUATES, only } from './audiences';

const WITH_GAP = only(LEAVERS, { extra: 'gap' });

export const GAP: readonly TemplateRule[] = [
  {
    key: 'separation-slip',
    title: { ja: '離職票の発行依頼', en: 'Request the separation slip (離職票)' },
    guide: {
      ja: '退職前に今の勤務先へ頼みます。勤務先が退職後10日以内にハローワークで手続きし、失業給付の申請に使います。',
      en: 'Ask your employer before you leave; they file with Hello Work within ten days after. You need it to claim unemployment benefit.',
    },
    categoryId: 'employment',
    offsetDays: 30,
    offeredTo: WITH_GAP,
  },
  {
    key: 'cover-ended-proof',
    title: {
      ja: '健康保険資格喪失証明書の発行依頼',
      en: 'Request proof that cover ended (資格喪失証明書)',
    },
    guide: {
      ja: '退職前に今の勤務先へ頼みます。国民健康保険に入るときに必要です。',
      en: 'Ask your employer before you leave. The municipality needs it to enroll you in its health insurance.',
    },
    categoryId: 'health',
    offsetDays: 30,
    offeredTo: WITH_GAP,
  },
  {
    key: 'gap-health-cover',
    title: {
      ja: '離職中の健康保険を選ぶ（任意継続・国保・扶養）',
      en: 'Choose health cover for the gap (任意継続・国保・扶養)',
    },
    guide: {
      ja: '資格喪失から、家族の扶養は5日、国民健康保険は14日、任意継続は20日以内の手続きです。退職日に合わせて期限を変えてください。',
      en: 'From losing cover you have 5 days to join a relative’s plan, 14 for municipal insurance, or 20 to continue the old plan. Set this date from your leaving day.',
    },
    categoryId: 'health',
    offsetDays: 28,
    offeredTo: WITH_GAP,
  },
  {
    key: 'gap-pension',
    title: { ja: '国民年金への切り替え', en: 'Switch to the national pension (国民年金)' },
    guide: {
      ja: '退職から14日以内に市区町村で手続きします。退職日に合わせて期限を変えてください。',
      en: 'File at the municipal office within 14 days of leaving. Set this date from your leaving day.',
    },
    categoryId: 'other',
    offsetDays: 28,
    offeredTo: WITH_GAP,
  },
  {
    key: 'benefit-claim',
    title: {
      ja: '求職申込みと失業給付の手続き',
      en: 'Ask about unemployment benefit (求職申込み)',
    },
    guide: {
      ja: '離職票を持ってハローワークで相談します。受給できるのは原則、離職から1年以内で、次の職場が決まっていると対象外のことがあります。',
      en: 'Take the separation slip to Hello Work. Benefit normally runs out a year after leaving, and may not apply if your next job is settled.',
    },
    categoryId: 'employment',
    offsetDays: 21,
    offeredTo: only(LEAVERS, { extra: 'benefit' }),
  },
  {
    key: 'hiring-certificate',
    title: { ja: '採用証明書', en: 'Hiring certificate (採用証明書)' },
    guide: {
      ja: '新しい勤務先に記入してもらい、入職の前日にハローワークへ持っていきます。',
      en: 'The new employer fills it in. Take it to Hello Work the day before you start.',
    },
    categoryId: 'employment',
    offsetDays: 1,
    offeredTo: only(BETWEEN_JOBS, { extra: 'benefit' }),
  },
  {
    key: 'reemployment-allowance',
    title: { ja: '再就職手当支給申請書', en: 'Re-employment allowance claim (再就職手当)' },
    guide: {
      ja: '入職の翌日から1か月以内にハローワークへ出します。対象になるかどうかは窓口で確認してください。',
      en: 'File it with Hello Work within a month from the day after you start. Ask them whether you qualify.',
    },
    categoryId: 'application',
    offsetDays: -28,
    legal: true,
    offeredTo: only(BETWEEN_JOBS, { extra: 'benefit' }),
  },
  {
    key: 'leave-municipal-cover',
    title: {
      ja: '国民健康保険の脱退（加入している場合）',
      en: 'Leave municipal insurance, if in it (国民健康保険)',
    },
    guide: {
      ja: '勤務先の保険に入っても自動では切り替わりません。14日以内に市区町村へ届け出ます。',
      en: 'Joining your employer’s plan does not end it. Tell the municipal office within 14 days.',
    },
    categoryId: 'health',
    offsetDays: -13,
    legal: true,
    offeredTo: [...BETWEEN_JOBS, ...NEW_GRADUATES, ...WITH_GAP],
  },
  {
    key: 'leave-family-cover',
    title: {
      ja: '家族の扶養から外れる届（扶養の場合）',
      en: 'Leave a relative’s plan, if on one (扶養から外れる届)',
    },
    guide: {
      ja: '自分の勤務先の健康保険に入ったら、5日以内に家族の勤務先を通して届け出ます。',
      en: 'Once your own employer covers you, report it through your relative’s employer within five days.',
    },
    categoryId: 'health',
    offsetDays: -4,
    legal: true,
    offeredTo: [...BETWEEN_JOBS, ...NEW_GRADUATES],
  },
];
