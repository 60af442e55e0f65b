// The circle or box that shows whether a choice is ticked.
import type { ReactElement } from 'react';
import { COLOR } from '@/constants/tokens';
import { Icon } from './Icon';

const ICONS = {
  radio: { on: 'checkmark-circle', off: 'ellipse-outline' },
  checkbox: { on: 'checkbox', off: 'square-outline' },
} as const;

export function TickMark({
  shape,
  isOn,
}: {
  shape: keyof typeof ICONS;
  isOn: boolean;
}): ReactElement {
  return (
    <Icon name={ICONS[shape][isOn ? 'on' : 'off']} color={isOn ? COLOR.action : COLOR.outline} />
  );
}
