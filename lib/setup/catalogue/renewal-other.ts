// Renewing any other credential. A nursing license itself never expires.
import type { Audience, TemplateRule } from '@/lib/setup/rule';
import { only } from './audiences';

const OTHER_CREDENTIAL: readonly Audience[] = [
  { goals: ['certRenewal'], extra: 'otherCredential' },
];

/** Also everyone whose answers name nothing that can be renewed. */
const ANY_CREDENTIAL: readonly Audience[] = [
  ...OTHER_CREDENTIAL,
  { goals: ['certRenewal'], unlessCert: 'specialist', unlessExtra: 'advancedMidwife' },
];

export const OTHER_RENEWAL: readonly TemplateRule[] = [
  {
    key: 'credential-expiry',
    title: {
      ja: '資格の有効期限の確認（免許自体は更新不要）',
      en: 'Check expiry; a nursing license has none (有効期限)',
    },
    guide: {
      ja: '看護職の免許に有効期限はなく、更新もありません。学会認定などの資格は5年ごとの更新が多いようなので、手元の認定証で確かめましょう。',
      en: 'A nursing license does not expire and is never renewed. Society credentials often last five years, so check the certificate that you hold.',
    },
    categoryId: 'license',
    offsetDays: 55,
    offeredTo: ANY_CREDENTIAL,
  },
  {
    key: 'credential-guide',
    title: {
      ja: '認定団体の更新要件・要項を読む',
      en: 'Read the issuer’s renewal guide (更新要件・要項)',
    },
    guide: {
      ja: '資格を出している学会や団体のサイトで、必要な単位、書類、申請期間を確認します。',
      en: 'The society or body that issued it lists the credits, papers and application window.',
    },
    categoryId: 'application',
    offsetDays: 50,
    offeredTo: ANY_CREDENTIAL,
  },
  {
    key: 'credential-courses',
    title: { ja: '研修・講習の修了証を集める', en: 'Gather course certificates (研修の修了証)' },
    guide: {
      ja: '研修や学会の主催者が発行したものを集めます。再発行には数週間かかることがあります。',
      en: 'Gather what course and conference organizers gave you. A replacement can take weeks.',
    },
    categoryId: 'license',
    offsetDays: 45,
    offeredTo: ANY_CREDENTIAL,
  },
  {
    key: 'credential-employment',
    title: {
      ja: '実務経験の証明書（求められた場合）',
      en: 'Proof of practice, if asked (実務経験の証明書)',
    },
    guide: {
      ja: '必要かどうかは認定団体の要項で確認します。勤務先に頼んでから2〜4週間ほどみておきます。',
      en: 'The issuer’s guide says whether you need it. Allow an employer two to four weeks.',
    },
    categoryId: 'employment',
    offsetDays: 30,
    offeredTo: ANY_CREDENTIAL,
  },
  {
    key: 'credential-application',
    title: {
      ja: '資格の更新申請と更新料の支払い',
      en: 'Apply and pay for renewal (資格の更新申請)',
    },
    guide: {
      ja: '申請期間内に認定団体へ出します。郵送の場合は、必着か消印有効かを確かめておきましょう。',
      en: 'File with the issuer inside its window. By post, check whether the deadline is for arrival or for the postmark.',
    },
    categoryId: 'application',
    offsetDays: 7,
    offeredTo: ANY_CREDENTIAL,
  },
  {
    key: 'credential-new-certificate',
    title: { ja: '新しい認定証の受け取り', en: 'Receive the new certificate (認定証)' },
    guide: {
      ja: '届く時期は認定団体によって異なります。届いたら、次の有効期限を控えておきましょう。',
      en: 'Issuers differ in how long they take. When it comes, note the next expiry date.',
    },
    categoryId: 'license',
    offsetDays: -60,
    offeredTo: ANY_CREDENTIAL,
  },
  {
    key: 'life-support-course',
    title: {
      ja: 'BLS・ACLS・PALSの更新講習（持っている場合）',
      en: 'BLS, ACLS or PALS course, if held (更新講習)',
    },
    guide: {
      ja: 'プロバイダーカードの有効期間は通常2年です。期限が切れる前の講習を予約します。',
      en: 'Provider cards usually last two years. Book a course that falls before yours runs out.',
    },
    categoryId: 'license',
    offsetDays: 48,
    offeredTo: only(OTHER_CREDENTIAL, { workplaces: ['hospital', 'clinic', 'other'] }),
  },
  {
    key: 'newborn-resuscitation',
    title: { ja: 'NCPRの更新（持っている場合）', en: 'NCPR renewal, if held (新生児蘇生法)' },
    guide: {
      ja: '有効期間は3年（5年の人もいます）で、期限の1年前から更新できます。',
      en: 'It lasts three years, or five for some holders. Renewal opens a year before it expires.',
    },
    categoryId: 'license',
    offsetDays: 50,
    offeredTo: only(OTHER_CREDENTIAL, { requiresCert: ['midwife'] }),
  },
  {
    key: 'care-manager-course',
    title: {
      ja: '介護支援専門員証の更新研修（持っている場合）',
      en: 'Care manager course, if held (介護支援専門員証)',
    },
    guide: {
      ja: '有効期間は5年で、研修は数か月にわたることがあります。制度の見直しも議論されているため、都道府県に早めに確認してください。',
      en: 'It lasts five years, and the training can span months. The scheme may change, so ask your prefecture early.',
    },
    categoryId: 'license',
    offsetDays: 55,
    offeredTo: only(OTHER_CREDENTIAL, { workplaces: ['careFacility', 'homeVisit'] }),
  },
];
