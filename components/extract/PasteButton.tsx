// Opens the paste sheet.
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import type { TickedValues } from '@/hooks/use-pasted-values';
import { useWording } from '@/hooks/use-wording';
import { PasteForm } from './PasteForm';

interface Props {
  confirmLabel: string;
  grow?: boolean;
  onConfirm: (values: TickedValues) => void;
}

export function PasteButton({ confirmLabel, grow, onConfirm }: Props): ReactElement {
  const { title } = useWording().extract;
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        grow={grow}
        kind="secondary"
        icon="clipboard-outline"
        label={title}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <PasteForm
            confirmLabel={confirmLabel}
            onConfirm={(values) => {
              setOpen(false);
              onConfirm(values);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
