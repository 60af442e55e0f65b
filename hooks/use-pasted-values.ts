// The text in the paste sheet, what was found in it, and what the user has ticked.
import { useEffect, useMemo, useState } from 'react';
import { readClipboard } from '@/device/clipboard';
import { type Extracted, extractValues, MAX_PASTE_LENGTH } from '@/lib/extract/extract';
import { useWording } from './use-wording';

export const PASTE_FIELDS = ['dueDate', 'licenseNumber'] as const;
type PasteField = (typeof PASTE_FIELDS)[number];
export type TickedValues = Partial<Record<PasteField, string>>;

export interface PastedValues {
  /** What the text box starts with; undefined while the clipboard is being read. */
  initialText: string | undefined;
  found: Record<PasteField, Extracted[]>;
  ticked: TickedValues;
  /** Why there is nothing to tick. */
  message: string | null;
  setText(text: string): void;
  toggle(field: PasteField, value: string): void;
}

export function usePastedValues(): PastedValues {
  const words = useWording().extract;
  const [clipboard, setClipboard] = useState<string | null>();
  const [typed, setTyped] = useState<string>();
  const [choices, setChoices] = useState<Partial<Record<PasteField, string | null>>>({});

  useEffect(() => void readClipboard().then(setClipboard), []);

  const text = typed ?? clipboard ?? '';
  const isTooLong = text.length > MAX_PASTE_LENGTH;
  const found = useMemo(() => {
    const { dates, numbers } = extractValues(isTooLong ? '' : text);
    return { dueDate: dates, licenseNumber: numbers };
  }, [text, isTooLong]);

  const ticked: TickedValues = {};
  for (const field of PASTE_FIELDS) {
    const values = found[field].map(({ value }) => value);
    // A lone value starts ticked. Among several, the app does not guess.
    const choice = field in choices ? choices[field] : values.length === 1 ? values[0] : null;
    if (choice && values.includes(choice)) ticked[field] = choice;
  }

  function message(): string | null {
    if (isTooLong) return words.tooLong(MAX_PASTE_LENGTH);
    if (text.trim() !== '')
      return PASTE_FIELDS.some((field) => found[field].length > 0) ? null : words.nothingFound;
    if (clipboard === undefined) return null;
    return clipboard === null ? words.refused : words.nothingToPaste;
  }

  return {
    initialText:
      clipboard === undefined
        ? undefined
        : clipboard && clipboard.length <= MAX_PASTE_LENGTH
          ? clipboard
          : '',
    found,
    ticked,
    message: message(),
    setText(next) {
      setTyped(next);
      setChoices({});
    },
    toggle: (field, value) =>
      setChoices({ ...choices, [field]: ticked[field] === value ? null : value }),
  };
}
