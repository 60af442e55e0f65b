// Applying for a post. The target date is the first day there.
import type { TemplateRule } from '@/lib/setup/rule';
import { EXPERIENCED_HIRES, NEW_GRADUATES, NEW_HIRES, only } from './audiences';
import { LICENSES } from './licenses';

export const APPLYING: readonly TemplateRule[] = [
  {
    key: 'resume',
    title: { ja: '履歴書', en: 'Resume (履歴書)' },
    guide: {
      ja: '自分で用意します。目安は1〜3日です。免許の取得日には、免許証の交付日ではなく登録年月日を書きます。',
      en: 'You write this yourself, in one to three days. Date your license by its registration day, not its issue day.',
    },
    categoryId: 'application',
    offsetDays: 55,
    offeredTo: NEW_HIRES,
  },
  {
    key: 'id-photo',
    title: { ja: '証明写真', en: 'ID photo (証明写真)' },
    guide: {
      ja: '写真機や写真店で当日用意できます。縦4cm×横3cmで、3か月以内に撮ったものを求められることが多いようです。',
      en: 'A booth or studio does it the same day. Employers usually want 4 × 3 cm, taken within three months.',
    },
    categoryId: 'identity',
    offsetDays: 55,
    validDays: 89,
    offeredTo: NEW_HIRES,
  },
  {
    key: 'work-history',
    title: { ja: '職務経歴書', en: 'Work history (職務経歴書)' },
    guide: {
      ja: '自分で用意します。経験した診療科、役割、研修をまとめるのに2〜5日ほどみておきます。',
      en: 'You write this yourself. Allow two to five days to set out your wards, roles and training.',
    },
    categoryId: 'application',
    offsetDays: 53,
    offeredTo: EXPERIENCED_HIRES,
  },
  ...LICENSES.map(({ cert, name }): TemplateRule => ({
    key: `license-copy-${cert}`,
    title: {
      ja: `${name.ja}免許証の原本とコピー`,
      en: `${name.en} license and a copy (${name.ja}免許証)`,
    },
    guide: {
      ja: '応募時にコピー（A4に縮小）、入職時に原本を確認されるのが一般的です。再交付には数か月かかることがあるので、早めに探しておきましょう。',
      en: 'Employers usually take an A4 copy when you apply and inspect the original when you join. A replacement can take months, so look for it early.',
    },
    categoryId: 'license',
    offsetDays: 52,
    offeredTo: only(EXPERIENCED_HIRES, { requiresCert: [cert] }),
  })),
  {
    key: 'specialist-certificate-copy',
    title: { ja: '認定看護師・専門看護師の認定証', en: 'Specialist certificate (認定証)' },
    guide: {
      ja: '手元の認定証のコピーを用意します。記載されている有効期限も確かめておきましょう。',
      en: 'Copy the certificate that you hold, and check the expiry year printed on it.',
    },
    categoryId: 'license',
    offsetDays: 45,
    offeredTo: only(EXPERIENCED_HIRES, { requiresCert: ['specialist'] }),
  },
  {
    key: 'graduation-certificate',
    title: { ja: '卒業（見込）証明書', en: 'Graduation certificate (卒業見込証明書)' },
    guide: {
      ja: '学校が発行します。1〜2週間ほどかかり、発行から3か月以内のものを求められることが多いようです。',
      en: 'Your school issues it, often in one to two weeks. Employers usually want one under three months old.',
    },
    categoryId: 'license',
    offsetDays: 50,
    validDays: 89,
    offeredTo: NEW_GRADUATES,
  },
  {
    key: 'transcript',
    title: { ja: '成績証明書', en: 'Transcript (成績証明書)' },
    guide: {
      ja: '学校が発行します。1〜2週間ほどかかるので、卒業（見込）証明書と一緒に頼むと一度で済みます。',
      en: 'Your school issues it, often in one to two weeks. Order it with the graduation certificate.',
    },
    categoryId: 'license',
    offsetDays: 50,
    validDays: 89,
    offeredTo: NEW_GRADUATES,
  },
  {
    key: 'employment-terms',
    title: { ja: '労働条件通知書・雇用契約書', en: 'Written terms of work (労働条件通知書)' },
    guide: {
      ja: '新しい勤務先が契約時に示すものです。給与や夜勤の条件は、今の予定を変える前に書面で確かめましょう。',
      en: 'The new employer must state the terms when the contract is made. Read the pay and night shifts before you give up anything else.',
    },
    categoryId: 'employment',
    offsetDays: 47,
    offeredTo: NEW_HIRES,
  },
  {
    key: 'scholarship-terms',
    title: {
      ja: '奨学金・修学資金の返還条件の確認',
      en: 'Check scholarship terms (奨学金・修学資金)',
    },
    guide: {
      ja: '借りた病院や都道府県に確認します。決められた勤務先や期間を満たさないと、返還を求められることがあります。',
      en: 'Ask the hospital or prefecture that lent it. Not serving the agreed period at an agreed workplace can trigger repayment.',
    },
    categoryId: 'other',
    offsetDays: 55,
    offeredTo: only(NEW_HIRES, { extra: 'scholarship' }),
  },
];
