// Correcting a license after a change of name or domicile. The target date is the filing day.
import type { Audience, TemplateRule } from '@/lib/setup/rule';
import { only } from './audiences';
import { LICENSES, NATIONAL } from './licenses';

const CHANGED: readonly Audience[] = [{ goals: ['licenseProcedure'], extra: 'nameChange' }];

export const LICENSE_CHANGE: readonly TemplateRule[] = [
  ...LICENSES.map(({ cert, name, counter }): TemplateRule => ({
    key: `correction-application-${cert}`,
    title: {
      ja: `${name.ja}籍訂正・免許証書換え交付申請書`,
      en: `${name.en} correction form (${name.ja}籍訂正・免許証書換え)`,
    },
    guide: {
      ja: `窓口かサイトで入手し、免許ごとに1通書きます。${counter.ja}`,
      en: `Get it at the counter or online; each license needs its own. ${counter.en}`,
    },
    categoryId: 'application',
    offsetDays: 3,
    offeredTo: only(CHANGED, { requiresCert: [cert] }),
  })),
  {
    key: 'correction-family-record',
    title: { ja: '戸籍抄本（謄本）', en: 'Family register copy (戸籍抄本・謄本)' },
    guide: {
      ja: '発行から6か月以内で、変更の経緯がすべてわかるものを免許ごとに市区町村で取ります。住民票では代用できず、婚姻届の反映には1〜2週間かかることがあります。',
      en: 'Get one for each license from a municipal office, under six months old and showing every change. A residence record will not do, and a marriage can take two weeks to appear.',
    },
    categoryId: 'identity',
    offsetDays: 5,
    validDays: 180,
    offeredTo: CHANGED,
  },
  {
    key: 'correction-original',
    title: {
      ja: '免許証の原本（提出前にコピー）',
      en: 'Original license, copied first (免許証の原本)',
    },
    guide: {
      ja: '書換えのために窓口へ提出します。新しい免許証が届くまで数か月かかることがあるので、コピーや写真を残しておきましょう。',
      en: 'You hand it in to be rewritten. The new one can take months, so keep a copy or a photo.',
    },
    categoryId: 'license',
    offsetDays: 6,
    offeredTo: only(CHANGED, { unlessExtra: 'lostLicense' }),
  },
  {
    key: 'correction-stamps',
    title: { ja: '収入印紙（籍訂正用）', en: 'Revenue stamps for the correction (収入印紙)' },
    guide: {
      ja: '郵便局で、免許1件につき1,000円分（2027年1月時点）を買います。',
      en: 'Buy them at a post office: ¥1,000 a license as of January 2027.',
    },
    categoryId: 'application',
    offsetDays: 3,
    offeredTo: only(CHANGED, { requiresCert: NATIONAL }),
  },
  {
    key: 'correction-lpn-fee',
    title: { ja: '准看護師免許証の書換え手数料', en: 'LPN correction fee (書換え手数料)' },
    guide: {
      ja: '金額と納め方は、免許を出した都道府県に確認します。国の収入印紙は使えません。',
      en: 'Ask the issuing prefecture for the amount and how to pay. National revenue stamps are not accepted.',
    },
    categoryId: 'application',
    offsetDays: 3,
    offeredTo: only(CHANGED, { requiresCert: ['LPN'] }),
  },
  {
    key: 'correction-delay-reason',
    title: {
      ja: '遅延理由書（変更から30日を過ぎた場合）',
      en: 'Reason for delay, if past day 30 (遅延理由書)',
    },
    guide: {
      ja: '期限を過ぎて申請するときに求められることがあります。用紙は窓口で確認してください。',
      en: 'The counter may ask for it when you file late, and can give you the form.',
    },
    categoryId: 'application',
    offsetDays: 3,
    offeredTo: CHANGED,
  },
  {
    key: 'correction-filing',
    title: { ja: '籍訂正の申請を窓口に提出', en: 'File the correction (籍訂正の申請)' },
    guide: {
      ja: '氏名や本籍の都道府県が変わってから30日以内に申請します。窓口は通常、働いていれば勤務地、そうでなければ住所地の保健所です。',
      en: 'It is due within 30 days of a change of name or domicile prefecture. The counter is usually the health center where you work, or where you live if not working.',
    },
    categoryId: 'application',
    offsetDays: 0,
    legal: true,
    offeredTo: CHANGED,
  },
  {
    key: 'correction-tell-employer',
    title: {
      ja: '勤務先への氏名・本籍変更の届出',
      en: 'Tell your employer of the change (勤務先への届出)',
    },
    guide: {
      ja: '免許証を書換え中であることを伝えます。新しい免許証のコピーを後日求められることが多いようです。',
      en: 'Say that your license is being rewritten. They usually want a copy of the new one later.',
    },
    categoryId: 'employment',
    offsetDays: -7,
    offeredTo: only(CHANGED, { statuses: ['employed', 'onLeave'] }),
  },
  {
    key: 'correction-collection',
    title: {
      ja: '書換え後の免許証の受け取り',
      en: 'Collect the rewritten license (免許証の受け取り)',
    },
    guide: {
      ja: '通知が届いたら窓口で受け取ります。国の免許は3〜4か月ほど、准看護師はそれより短いことが多いようです。',
      en: 'Collect it when the notice comes: often three to four months for a national license, and less for an LPN license.',
    },
    categoryId: 'license',
    offsetDays: -100,
    offeredTo: CHANGED,
  },
];
