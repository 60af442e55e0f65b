// A large icon in a disc.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLOR, RADIUS, SIZE, TONE, type Tone } from '@/constants/tokens';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  tone?: Tone;
  solid?: boolean;
}

export function IconDisc({ icon, tone = 'blue', solid }: Props): ReactElement {
  return (
    <View style={[styles.disc, { backgroundColor: solid ? COLOR.action : TONE[tone].tint }]}>
      <Icon name={icon} size="large" color={solid ? COLOR.onAction : TONE[tone].text} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: SIZE.disc,
    height: SIZE.disc,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
