// Replacing a lost or damaged license. The target date is the filing day.
import type { Audience, TemplateRule } from '@/lib/setup/rule';
import { only } from './audiences';
import { LICENSES, NATIONAL } from './licenses';

const LOST: readonly Audience[] = [{ goals: ['licenseProcedure'], extra: 'lostLicense' }];

export const LICENSE_REISSUE: readonly TemplateRule[] = [
  ...LICENSES.map(({ cert, name, counter }): TemplateRule => ({
    key: `reissue-application-${cert}`,
    title: {
      ja: `${name.ja}免許証再交付申請書`,
      en: `${name.en} reissue form (${name.ja}免許証再交付申請書)`,
    },
    guide: {
      ja: `免許ごとに1通書き、傷んだ免許証があれば添えます。${counter.ja}`,
      en: `Each license needs its own; attach the damaged one if you have it. ${counter.en}`,
    },
    categoryId: 'application',
    offsetDays: 3,
    offeredTo: only(LOST, { requiresCert: [cert] }),
  })),
  {
    key: 'reissue-number',
    title: {
      ja: '登録番号・登録年月日の控え',
      en: 'Registration number and date (登録番号・登録年月日)',
    },
    guide: {
      ja: '申請書に記入します。わからないときは、免許証のコピーを持っている勤務先や学校に聞いてみましょう。',
      en: 'The form asks for both. If you do not know them, an employer or your school may hold a copy of the license.',
    },
    categoryId: 'license',
    offsetDays: 6,
    offeredTo: LOST,
  },
  {
    key: 'reissue-residence-record',
    title: {
      ja: '住民票（本籍あり）または戸籍抄本（再交付用）',
      en: 'Residence or family record for reissue (住民票・戸籍抄本)',
    },
    guide: {
      ja: '市区町村で、発行から6か月以内のものを免許ごとに用意します。住民票は本籍入り・個人番号なしにします。',
      en: 'Get one for each license from the municipal office, under six months old. A residence record should show your domicile and omit My Number.',
    },
    categoryId: 'identity',
    offsetDays: 5,
    validDays: 180,
    offeredTo: LOST,
  },
  {
    key: 'reissue-photo-id',
    title: { ja: '本人確認書類', en: 'Photo ID (本人確認書類)' },
    guide: {
      ja: '窓口で本人確認と聞き取りがあるので、顔写真つきのものを持っていきます。',
      en: 'Staff at the counter check who you are and ask what happened, so bring ID with a photo.',
    },
    categoryId: 'identity',
    offsetDays: 1,
    offeredTo: LOST,
  },
  {
    key: 'reissue-stamps',
    title: { ja: '収入印紙（再交付用）', en: 'Revenue stamps for the reissue (収入印紙)' },
    guide: {
      ja: '郵便局で、免許1件につき3,100円分（2027年1月時点）を買います。籍訂正も行うときは両方の費用がかかります。',
      en: 'Buy them at a post office: ¥3,100 a license as of January 2027. With a correction as well, both fees are due.',
    },
    categoryId: 'application',
    offsetDays: 3,
    offeredTo: only(LOST, { requiresCert: NATIONAL }),
  },
  {
    key: 'reissue-lpn-fee',
    title: { ja: '准看護師免許証の再交付手数料', en: 'LPN reissue fee (再交付手数料)' },
    guide: {
      ja: '金額と納め方は、免許を出した都道府県に確認します。国の収入印紙は使えません。',
      en: 'Ask the issuing prefecture for the amount and how to pay. National revenue stamps are not accepted.',
    },
    categoryId: 'application',
    offsetDays: 3,
    offeredTo: only(LOST, { requiresCert: ['LPN'] }),
  },
  {
    key: 'reissue-filing',
    title: { ja: '再交付の申請を窓口に提出', en: 'File for the reissue (再交付の申請)' },
    guide: {
      ja: '期限はありません。窓口は通常、働いていれば勤務地、そうでなければ住所地の保健所です。',
      en: 'There is no deadline. The counter is usually the health center where you work, or where you live if not working.',
    },
    categoryId: 'application',
    offsetDays: 0,
    offeredTo: LOST,
  },
  {
    key: 'reissue-collection',
    title: {
      ja: '再交付された免許証の受け取り',
      en: 'Collect the reissued license (免許証の受け取り)',
    },
    guide: {
      ja: '数か月かかることがあります。なくした免許証が後で見つかったら、5日以内に返納します。',
      en: 'It can take some months. If the lost one turns up afterwards, return it within five days.',
    },
    categoryId: 'license',
    offsetDays: -100,
    offeredTo: LOST,
  },
];
