// The app's words. English sets the shape, so a key missing from Japanese fails the type check.
import type { Language } from '@/lib/model/choices';
import { en } from './en';
import { ja } from './ja';

export type Wording = typeof en;

export const WORDINGS: Record<Language, Wording> = { en, ja };
