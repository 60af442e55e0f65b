// All text, in the app's font and type scale.
import type { ReactElement } from 'react';
import { Platform, StyleSheet, Text, type TextProps } from 'react-native';
import { COLOR, FONT_NAME, TYPE } from '@/constants/tokens';

/** A browser shows the system font until ours has loaded. */
export const FONT_FAMILY =
  Platform.OS === 'web' ? `"${FONT_NAME}", system-ui, sans-serif` : FONT_NAME;

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  color?: string;
  bold?: boolean;
}

export function AppText({
  variant = 'body',
  color = COLOR.ink,
  bold,
  style,
  ...props
}: Props): ReactElement {
  return (
    <Text
      style={[styles.base, variants[variant], bold && styles.bold, { color }, style]}
      {...props}
    />
  );
}

const variants = StyleSheet.create({ ...TYPE });
const styles = StyleSheet.create({
  base: {
    fontFamily: FONT_FAMILY,
    fontVariant: ['tabular-nums'],
    includeFontPadding: false,
    flexShrink: 1,
  },
  bold: { fontWeight: '700' },
});
