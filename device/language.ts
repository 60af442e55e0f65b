// Japanese on a Japanese phone, English otherwise.
import { getLocales } from 'expo-localization';
import type { Language } from '@/lib/model/choices';

export function deviceLanguage(): Language {
  return getLocales()[0].languageCode === 'ja' ? 'ja' : 'en';
}
