// Picks an item's category, or adds a new one.
import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { CategoryForm } from '@/components/settings/CategoryForm';
import { Button } from '@/components/ui/Button';
import { ChipPicker } from '@/components/ui/ChipPicker';
import { Field } from '@/components/ui/Field';
import { Panel } from '@/components/ui/Panel';
import { useCategories } from '@/hooks/use-checklist';
import { useWording } from '@/hooks/use-wording';
import type { ItemForm } from '@/lib/checklist/draft';

export function CategoryField({ control }: { control: Control<ItemForm> }): ReactElement {
  const wording = useWording();
  const { value, onChange } = useController({ control, name: 'categoryId' }).field;
  const options = useCategories().map(({ id, name }) => ({ value: id, label: name }));
  const [isAdding, setAdding] = useState(false);
  const label = wording.editor.category;

  return (
    <Field
      label={label}
      aside={
        <Button
          kind="link"
          icon="add"
          label={wording.categories.add}
          onPress={() => setAdding(true)}
        />
      }
    >
      <ChipPicker label={label} options={options} value={value} onChange={onChange} />
      {isAdding && (
        <Panel>
          <CategoryForm onSaved={onChange} onClose={() => setAdding(false)} />
        </Panel>
      )}
    </Field>
  );
}
