// A labelled switch whose whole row is the target.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLOR, RADIUS, SIZE, SPACE } from '@/constants/tokens';
import { AppText } from './AppText';
import { Touch } from './Touch';

interface Props {
  label: string;
  isOn: boolean;
  onPress: () => void;
}

export function Toggle({ label, isOn, onPress }: Props): ReactElement {
  return (
    <Touch role="switch" aria-checked={isOn} onPress={onPress} style={styles.row}>
      <AppText style={styles.label}>{label}</AppText>
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  label: { flex: 1 },
  track: {
    width: SIZE.touch,
    padding: SIZE.stripe,
    borderRadius: RADIUS.pill,
    backgroundColor: COLOR.outline,
  },
  trackOn: { backgroundColor: COLOR.action, alignItems: 'flex-end' },
  thumb: {
    width: SPACE.gutter,
    height: SPACE.gutter,
    borderRadius: RADIUS.pill,
    backgroundColor: COLOR.paper,
  },
});
