// Starting or returning with a small child. "One month before" can be over 30 days, hence 35.
import type { TemplateRule } from '@/lib/setup/rule';
import { BACK_FROM_LEAVE, BETWEEN_JOBS, LEAVERS, only } from './audiences';

const PARENTS = only(BACK_FROM_LEAVE, { extra: 'childcare' });

export const CHILDCARE: readonly TemplateRule[] = [
  {
    key: 'nursery-application',
    title: {
      ja: '保育所の入所申込・就労証明書',
      en: 'Nursery application and work certificate (就労証明書)',
    },
    guide: {
      ja: '4月入所の受付は前年の10月ごろからで、締切は市区町村ごとに異なります。就労証明書は休業中でも必要で、勤務先で1〜2週間ほどかかります。',
      en: 'April places open from about October, and each municipality sets its closing date. The work certificate is needed even on leave, and takes an employer one to two weeks.',
    },
    categoryId: 'application',
    offsetDays: 150,
    offeredTo: only([...BACK_FROM_LEAVE, ...BETWEEN_JOBS], { extra: 'childcare' }),
  },
  {
    key: 'nursery-new-employer',
    title: {
      ja: '保育所に出す就労証明書（新しい勤務先）',
      en: 'New work certificate for the nursery (就労証明書)',
    },
    guide: {
      ja: '新しい勤務先に記入を頼み、1〜2週間ほどみておきます。提出の期限は市区町村に確認してください。',
      en: 'Ask the new employer to fill it in, and allow one to two weeks. Ask your municipality when it is due.',
    },
    categoryId: 'application',
    offsetDays: 14,
    offeredTo: only(LEAVERS, { extra: 'childcare' }),
  },
  {
    key: 'shorter-hours',
    title: {
      ja: '育児短時間勤務申出書（希望する場合）',
      en: 'Shorter hours request, if wanted (育児短時間勤務)',
    },
    guide: {
      ja: '3歳未満の子を育てる人が勤務先に申し出ます。1か月前までとする職場が多いようです。',
      en: 'Open to parents of a child under three. Employers usually want the request a month ahead.',
    },
    categoryId: 'application',
    offsetDays: 35,
    offeredTo: PARENTS,
  },
  {
    key: 'night-work-exemption',
    title: {
      ja: '深夜業（夜勤）の制限請求書（希望する場合）',
      en: 'Night work exemption, if wanted (深夜業の制限)',
    },
    guide: {
      ja: '就学前の子がいる人が、開始の1か月前までに勤務先へ請求します。22時〜5時が対象で1回1〜6か月ですが、対象外となる場合もあります。',
      en: 'With a pre-school child, ask your employer at least a month ahead. A request covers 22:00 to 05:00 for one to six months; there are exceptions.',
    },
    categoryId: 'application',
    offsetDays: 35,
    legal: true,
    offeredTo: PARENTS,
  },
  {
    key: 'overtime-exemption',
    title: {
      ja: '所定外労働（残業）の制限請求書（希望する場合）',
      en: 'Overtime exemption, if wanted (所定外労働の制限)',
    },
    guide: {
      ja: '就学前の子がいる人が、開始の1か月前までに勤務先へ請求します。',
      en: 'With a pre-school child, ask your employer at least a month ahead.',
    },
    categoryId: 'application',
    offsetDays: 35,
    legal: true,
    offeredTo: PARENTS,
  },
  {
    key: 'leave-extension',
    title: {
      ja: '育児休業の延長（保育所に入れない場合）',
      en: 'Extend leave, if no nursery place (育児休業の延長)',
    },
    guide: {
      ja: '勤務先に1か月前まで（1歳を過ぎる延長は2週間前まで）に申し出ます。給付の延長には、市区町村の入所保留通知書などが必要です。',
      en: 'Tell your employer a month ahead, or two weeks for leave past age one. Extending the benefit needs the municipality’s no-place notice, among other papers.',
    },
    categoryId: 'application',
    offsetDays: 35,
    legal: true,
    offeredTo: PARENTS,
  },
  {
    key: 'proof-of-return',
    title: {
      ja: '復職証明書（保育所を利用する場合）',
      en: 'Proof of return, if using a nursery (復職証明書)',
    },
    guide: {
      ja: '復職日以降に勤務先に書いてもらい、市区町村へ出します。期限は自治体ごとに異なり、2週間以内とするところもあります。',
      en: 'Your employer can sign it only once you are back. Municipalities set their own limit; some allow two weeks.',
    },
    categoryId: 'employment',
    offsetDays: -10,
    validDays: 0,
    offeredTo: PARENTS,
  },
  {
    key: 'pension-protection',
    title: {
      ja: '養育期間標準報酬月額特例申出書',
      en: 'Pension protection request (養育期間の特例申出書)',
    },
    guide: {
      ja: '3歳未満の子を育てる間に給与が下がっても、年金額を守る制度です。勤務先を通して出し、さかのぼれるのは2年までです。',
      en: 'It protects your pension if pay falls while your child is under three. File through your employer; it reaches back two years at most.',
    },
    categoryId: 'application',
    offsetDays: -30,
    offeredTo: PARENTS,
  },
  {
    key: 'short-hours-benefit',
    title: {
      ja: '育児時短就業給付金（時短勤務の場合）',
      en: 'Short-hours benefit, if eligible (育児時短就業給付金)',
    },
    guide: {
      ja: '2歳未満の子のために時短で働く人が、勤務先を通して申請します。初回は、対象月の初日から4か月以内です。',
      en: 'For shorter hours with a child under two, claimed through your employer. The first claim is due within four months of the start of the month claimed.',
    },
    categoryId: 'application',
    offsetDays: -60,
    offeredTo: PARENTS,
  },
  {
    key: 'premium-reset',
    title: {
      ja: '育児休業等終了時報酬月額変更届（給与が下がる場合）',
      en: 'Premium reset, if pay falls (報酬月額変更届)',
    },
    guide: {
      ja: '復職後3か月の給与をもとに社会保険料を見直す届です。3か月たってから、勤務先を通して出します。',
      en: 'It resets your social insurance premiums from your first three months of pay, so it is filed after those, through your employer.',
    },
    categoryId: 'application',
    offsetDays: -100,
    offeredTo: PARENTS,
  },
];
