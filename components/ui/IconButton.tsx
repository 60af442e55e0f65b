// A round button that shows only an icon.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { COLOR, RADIUS, SIZE } from '@/constants/tokens';
import { Icon, type IconName } from './Icon';
import { Touch } from './Touch';

interface Props {
  icon: IconName;
  label: string;
  /** Without its white disc, for use inside a field. */
  bare?: boolean;
  onPress: () => void;
}

export function IconButton({ icon, label, bare, onPress }: Props): ReactElement {
  return (
    <Touch aria-label={label} onPress={onPress} style={[styles.button, !bare && styles.disc]}>
      <Icon name={icon} color={bare ? COLOR.secondary : COLOR.ink} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  disc: { backgroundColor: COLOR.paper, borderWidth: SIZE.border, borderColor: COLOR.line },
});
