// The real banner, over Google's SDK. Ads are never personalized, and get none of the user's data.
import type { ReactElement } from 'react';
import mobileAds, { AdsConsent, BannerAd, BannerAdSize } from 'react-native-google-mobile-ads';
import { observable } from '@/lib/observable';
import type { AdSlot } from './types';

export function admobSlot(unitId: string): AdSlot {
  const hidden = observable(true);
  let isStarted = false;

  async function start(isWanted: () => boolean): Promise<void> {
    await AdsConsent.requestInfoUpdate();
    // By now the user may be in setup or an editor, where no consent form may open.
    if (!isWanted()) return;
    const { canRequestAds } = await AdsConsent.loadAndShowConsentFormIfRequired();
    if (!canRequestAds) return;
    await mobileAds().initialize();
    isStarted = true;
    hidden.set(false);
  }

  return {
    hidden,
    show() {
      let isWanted = true;
      if (isStarted) hidden.set(false);
      else start(() => isWanted).catch(() => hidden.set(true));
      return () => {
        isWanted = false;
      };
    },
    // It has no height until an ad loads, but would keep its height after a later failure.
    Banner: (): ReactElement => (
      <BannerAd
        unitId={unitId}
        size={BannerAdSize.BANNER}
        requestOptions={{ requestNonPersonalizedAdsOnly: true }}
        onAdFailedToLoad={() => hidden.set(true)}
      />
    ),
  };
}
