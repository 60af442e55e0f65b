// An item's state. The three differ by shape as well as by color.
import type { ReactElement } from 'react';
import { Icon, type IconName } from '@/components/ui/Icon';
import { COLOR, type ICON_SIZE, TONE } from '@/constants/tokens';
import type { ItemState } from '@/lib/model/choices';

export const STATE_LOOKS: Record<ItemState, { icon: IconName; color: string; stripe: string }> = {
  todo: { icon: 'ellipse-outline', color: COLOR.outline, stripe: COLOR.line },
  inProgress: { icon: 'contrast', color: COLOR.action, stripe: COLOR.action },
  done: { icon: 'checkmark-circle', color: TONE.green.text, stripe: TONE.green.tint },
};

export function StateIcon({
  state,
  size = 'large',
}: {
  state: ItemState;
  size?: keyof typeof ICON_SIZE;
}): ReactElement {
  return <Icon name={STATE_LOOKS[state].icon} size={size} color={STATE_LOOKS[state].color} />;
}
