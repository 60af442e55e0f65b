// A page's title, with a back button on sub-pages and room for one action.
import type { ReactElement, ReactNode } from 'react';
import { COLOR } from '@/constants/tokens';
import { useWording } from '@/hooks/use-wording';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Stack } from './Stack';

interface Props {
  title: string;
  subtitle?: string;
  action?: ReactNode;
  onBack?: () => void;
}

export function PageHeader({ title, subtitle, action, onBack }: Props): ReactElement {
  const { common } = useWording();
  return (
    <Stack across gap="md">
      {onBack && <IconButton icon="chevron-back" label={common.back} onPress={onBack} />}
      <Stack fill>
        <AppText variant="pageTitle" role="heading">
          {title}
        </AppText>
        {subtitle && (
          <AppText color={COLOR.secondary} aria-live="polite">
            {subtitle}
          </AppText>
        )}
      </Stack>
      {action}
    </Stack>
  );
}
