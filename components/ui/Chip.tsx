// A pill that is on or off.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { COLOR, RADIUS, SPACE } from '@/constants/tokens';
import { AppText } from './AppText';
import { Touch } from './Touch';

interface Props {
  label: string;
  count?: number;
  role: 'checkbox' | 'radio';
  isOn: boolean;
  onPress: () => void;
}

export function Chip({ label, count, role, isOn, onPress }: Props): ReactElement {
  return (
    <Touch
      role={role}
      aria-checked={isOn}
      onPress={onPress}
      style={[styles.chip, isOn && styles.on]}
    >
      <AppText bold color={isOn ? COLOR.onAction : COLOR.ink}>
        {label}
      </AppText>
      {count !== undefined && (
        <AppText color={isOn ? COLOR.onAction : COLOR.secondary}>{count}</AppText>
      )}
    </Touch>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.pill,
    backgroundColor: COLOR.band,
  },
  on: { backgroundColor: COLOR.action },
});
