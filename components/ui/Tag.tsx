// A small tinted badge. It never takes a tap.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, TONE, type Tone } from '@/constants/tokens';
import { AppText } from './AppText';

export function Tag({ label, tone }: { label: string; tone: Tone }): ReactElement {
  return (
    <View style={[styles.tag, { backgroundColor: TONE[tone].tint }]}>
      <AppText variant="caption" bold color={TONE[tone].text}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.hair,
    borderRadius: RADIUS.pill,
  },
});
