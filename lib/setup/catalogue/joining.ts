// Joining any new employer. The target date is the first day there.
import type { TemplateRule } from '@/lib/setup/rule';
import { EXPERIENCED_HIRES, NEW_HIRES, only } from './audiences';

export const JOINING: readonly TemplateRule[] = [
  {
    key: 'hiring-health-check',
    title: { ja: '健康診断書（雇入時）', en: 'Pre-employment health check (健康診断書)' },
    guide: {
      ja: '入職前3か月以内の結果を使えます。医療機関で1〜2週間ほどかかりますが、勤務先が実施することもあるので先に確認しましょう。',
      en: 'A result counts if it is under three months old on your first day. A clinic takes one to two weeks; ask first whether the employer runs its own.',
    },
    categoryId: 'health',
    offsetDays: 14,
    validDays: 89,
    offeredTo: NEW_HIRES,
  },
  {
    key: 'my-number-proof',
    title: { ja: 'マイナンバー確認書類', en: 'My Number proof (マイナンバー確認書類)' },
    guide: {
      ja: 'マイナンバーカードか、個人番号の入った住民票を用意します。番号そのものは、このアプリに書かないでください。',
      en: 'Bring your My Number card, or a residence record that shows the number. Do not write the number in this app.',
    },
    categoryId: 'identity',
    offsetDays: 7,
    offeredTo: NEW_HIRES,
  },
  {
    key: 'pension-number',
    title: {
      ja: '基礎年金番号通知書・年金手帳',
      en: 'Pension number notice or book (基礎年金番号通知書・年金手帳)',
    },
    guide: {
      ja: 'どちらか手元にあるものを用意します。なくした場合は年金事務所で再発行でき、マイナンバーで足りる職場もあるようです。',
      en: 'The notice or an old pension book will do. The pension office replaces a lost one, and some employers need only your My Number.',
    },
    categoryId: 'identity',
    offsetDays: 7,
    offeredTo: NEW_HIRES,
  },
  {
    key: 'employer-residence-record',
    title: {
      ja: '住民票記載事項証明書（求められた場合）',
      en: 'Residence certificate, if asked (住民票記載事項証明書)',
    },
    guide: {
      ja: '市区町村で当日受け取れます。発行から3か月以内のものを求められることが多いようです。',
      en: 'The municipal office issues it the same day. Employers usually want one under three months old.',
    },
    categoryId: 'identity',
    offsetDays: 14,
    validDays: 89,
    offeredTo: NEW_HIRES,
  },
  {
    key: 'guarantor-form',
    title: {
      ja: '身元保証書・誓約書（求められた場合）',
      en: 'Guarantor form, if asked (身元保証書・誓約書)',
    },
    guide: {
      ja: '用紙は新しい勤務先から届きます。保証人の署名に1〜2週間ほどみておきます。',
      en: 'The new employer sends the form. Allow one to two weeks for your guarantor to sign.',
    },
    categoryId: 'application',
    offsetDays: 14,
    offeredTo: NEW_HIRES,
  },
  {
    key: 'bank-and-commute',
    title: { ja: '給与振込口座届・通勤届', en: 'Bank and commute forms (給与振込口座届・通勤届)' },
    guide: {
      ja: '新しい勤務先の用紙に記入します。口座のわかるものと通勤経路を用意しておきます。',
      en: 'The new employer supplies these. Have your account details and your route ready.',
    },
    categoryId: 'application',
    offsetDays: 3,
    offeredTo: NEW_HIRES,
  },
  {
    key: 'tax-dependants-form',
    title: { ja: '扶養控除等（異動）申告書', en: 'Tax dependants form (扶養控除等申告書)' },
    guide: {
      ja: '扶養する家族がいなくても、最初の給与の前日までに新しい勤務先へ出します。',
      en: 'Give it to the new employer by the day before your first pay, even if you have no dependants.',
    },
    categoryId: 'application',
    offsetDays: 0,
    legal: true,
    offeredTo: NEW_HIRES,
  },
  {
    key: 'add-dependants',
    title: { ja: '健康保険被扶養者（異動）届', en: 'Add dependants to your plan (被扶養者届)' },
    guide: {
      ja: '入職から5日以内に、新しい勤務先を通して出します。続柄や収入の証明が必要かどうか、先に確認しましょう。',
      en: 'File it through the new employer within five days of starting. Ask beforehand what proof of relationship or income they need.',
    },
    categoryId: 'health',
    offsetDays: 0,
    legal: true,
    offeredTo: only(NEW_HIRES, { extra: 'dependants' }),
  },
  {
    key: 'change-of-address',
    title: { ja: '転入届・転居届', en: 'Change of address (転入届・転居届)' },
    guide: {
      ja: '引っ越しから14日以内に市区町村へ届け出ます。引っ越しの日に合わせて期限を変えてください。',
      en: 'File at the municipal office within 14 days of moving. Set this date from your moving day.',
    },
    categoryId: 'identity',
    offsetDays: 0,
    offeredTo: only(NEW_HIRES, { extra: 'moving' }),
  },
  {
    key: 'association-details',
    title: {
      ja: '看護協会・賠償責任保険の変更（会員の場合）',
      en: 'Update association details, if a member (看護協会)',
    },
    guide: {
      ja: '住所や氏名が変わったら、協会と賠償責任保険のそれぞれに届け出ます。勤務先の変更も伝えておくと安心です。',
      en: 'Report a new address or name to the association and to its liability insurer separately. It is wise to report the new workplace too.',
    },
    categoryId: 'other',
    offsetDays: -14,
    offeredTo: EXPERIENCED_HIRES,
  },
];
