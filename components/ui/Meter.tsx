// A bar filled to a percentage.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLOR, RADIUS, SIZE } from '@/constants/tokens';

export function Meter({ percent, label }: { percent: number; label: string }): ReactElement {
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: SIZE.bar, borderRadius: RADIUS.pill, backgroundColor: COLOR.band },
  fill: { height: SIZE.bar, borderRadius: RADIUS.pill, backgroundColor: COLOR.action },
});
