// Edits one item, or makes a new one.
import type { ReactElement } from 'react';
import { ItemFields } from '@/components/editor/ItemFields';
import { PhotoStrip } from '@/components/editor/PhotoStrip';
import { Button } from '@/components/ui/Button';
import { Page } from '@/components/ui/Page';
import { PageHeader } from '@/components/ui/PageHeader';
import { useDraftPhotos } from '@/hooks/use-draft-photos';
import { useItemEditor } from '@/hooks/use-item-editor';
import { useToday } from '@/hooks/use-today';
import { useWording } from '@/hooks/use-wording';
import type { RouteProps } from './routes';

export function ItemEditorScreen({ navigation, route }: RouteProps<'ItemEditor'>): ReactElement {
  const { editor, common } = useWording();
  const today = useToday();
  const { itemId, saved, form, isBusy, save, remove } = useItemEditor(route.params);
  const photos = useDraftPhotos(itemId, form, route.params.resumed === true);

  return (
    <Page
      header={
        <PageHeader title={saved ? editor.editTitle : editor.newTitle} onBack={navigation.goBack} />
      }
      footer={<Button grow label={common.save} disabled={isBusy || photos.isBusy} onPress={save} />}
    >
      <ItemFields form={form} saved={saved} today={today} />
      <PhotoStrip {...photos} />
      {saved && (
        <Button kind="dangerLink" icon="trash-outline" label={common.delete} onPress={remove} />
      )}
    </Page>
  );
}
