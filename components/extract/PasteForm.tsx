// The pasted text, and the dates and numbers in it to tick.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Choice } from '@/components/ui/Choice';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { TextBox } from '@/components/ui/TextBox';
import { SIZE } from '@/constants/tokens';
import { PASTE_FIELDS, type TickedValues, usePastedValues } from '@/hooks/use-pasted-values';
import { useWording } from '@/hooks/use-wording';

/** Nobody picks from more, and drawing thousands would freeze the sheet. */
const MOST_SHOWN = 30;

export function PasteForm({
  confirmLabel,
  onConfirm,
}: {
  confirmLabel: string;
  onConfirm: (values: TickedValues) => void;
}): ReactElement | null {
  const { extract, editor } = useWording();
  const { initialText, found, ticked, message, setText, toggle } = usePastedValues();
  if (initialText === undefined) return null;

  return (
    <>
      <TextBox
        label={extract.text}
        placeholder={extract.placeholder}
        initialText={initialText}
        onChangeText={setText}
        multiline
        style={styles.text}
      />
      {message && <Notice tone="grey" text={message} />}
      {PASTE_FIELDS.filter((field) => found[field].length > 0).map((field) => (
        <Field
          key={field}
          label={editor[field]}
          hint={
            found[field].length > MOST_SHOWN
              ? extract.more(found[field].length - MOST_SHOWN)
              : undefined
          }
        >
          {found[field].slice(0, MOST_SHOWN).map(({ source, value }) => (
            <Choice
              key={value}
              role="checkbox"
              name={`${source.replace(/\s+/g, ' ')} → ${value}`}
              isOn={ticked[field] === value}
              onPress={() => toggle(field, value)}
            />
          ))}
        </Field>
      ))}
      <Button
        label={confirmLabel}
        disabled={Object.keys(ticked).length === 0}
        onPress={() => onConfirm(ticked)}
      />
    </>
  );
}

const styles = StyleSheet.create({ text: { maxHeight: SIZE.textArea } });
