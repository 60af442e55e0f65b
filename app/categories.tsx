// Adds and renames categories.
import { type ReactElement, useState } from 'react';
import { CategoryForm } from '@/components/settings/CategoryForm';
import { Button } from '@/components/ui/Button';
import { MenuRow } from '@/components/ui/MenuRow';
import { Page } from '@/components/ui/Page';
import { PageHeader } from '@/components/ui/PageHeader';
import { RowGroup } from '@/components/ui/RowGroup';
import { useCategories } from '@/hooks/use-checklist';
import { useWording } from '@/hooks/use-wording';
import type { Category } from '@/lib/model/records';
import type { RouteProps } from './routes';

export function CategoriesScreen({ navigation }: RouteProps<'Categories'>): ReactElement {
  const words = useWording().categories;
  const categories = useCategories();
  const [editing, setEditing] = useState<Category | 'new' | null>(null);
  const close = (): void => setEditing(null);

  if (editing) {
    const isNew = editing === 'new';
    return (
      <Page
        scrollKey="form"
        header={<PageHeader title={isNew ? words.add : words.rename} onBack={close} />}
      >
        <CategoryForm category={isNew ? undefined : editing} onClose={close} />
      </Page>
    );
  }
  return (
    <Page
      header={
        <PageHeader title={words.title} subtitle={words.renameHint} onBack={navigation.goBack} />
      }
    >
      <RowGroup>
        {categories.map((category) => (
          <MenuRow
            key={category.id}
            icon="folder-outline"
            label={category.name}
            onPress={() => setEditing(category)}
          />
        ))}
      </RowGroup>
      <Button kind="secondary" icon="add" label={words.add} onPress={() => setEditing('new')} />
    </Page>
  );
}
