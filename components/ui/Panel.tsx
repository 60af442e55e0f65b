// The one way to make a card.
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { COLOR, RADIUS, SHADOW, SIZE, SPACE, TONE, type Tone } from '@/constants/tokens';

interface Props extends ViewProps {
  depth?: 'card' | 'raised' | 'floating';
  tone?: Tone;
  /** Without padding, for rows that run edge to edge. */
  flush?: boolean;
}

export function Panel({ depth = 'card', tone, flush, style, ...props }: Props): ReactElement {
  const tint = tone && { backgroundColor: TONE[tone].tint, borderColor: TONE[tone].tint };
  return (
    <View style={[styles.panel, styles[depth], !flush && styles.padded, tint, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  panel: { backgroundColor: COLOR.paper },
  padded: { padding: SPACE.lg, gap: SPACE.sm },
  card: {
    borderRadius: RADIUS.card,
    borderWidth: SIZE.border,
    borderColor: COLOR.line,
    boxShadow: SHADOW.faint,
  },
  raised: { borderRadius: RADIUS.hero, boxShadow: SHADOW.soft },
  floating: { borderRadius: RADIUS.hero, boxShadow: SHADOW.large },
});
