// Buttons with a label.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { COLOR, RADIUS, SIZE, SPACE, TONE } from '@/constants/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touch, type TouchProps } from './Touch';

const KINDS = {
  primary: { fill: COLOR.action, edge: COLOR.action, text: COLOR.onAction },
  secondary: { fill: COLOR.paper, edge: COLOR.line, text: TONE.blue.text },
  danger: { fill: TONE.red.text, edge: TONE.red.text, text: COLOR.onAction },
  link: { fill: COLOR.none, edge: COLOR.none, text: TONE.blue.text },
  dangerLink: { fill: COLOR.none, edge: COLOR.none, text: TONE.red.text },
};

interface Props extends Pick<TouchProps, 'onPress' | 'disabled' | 'aria-label'> {
  label: string;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  /** Shares a row with its siblings. */
  grow?: boolean;
}

export function Button({ label, kind = 'primary', icon, grow, ...props }: Props): ReactElement {
  const { fill, edge, text } = KINDS[kind];
  const isLink = fill === COLOR.none;
  return (
    <Touch
      style={[
        styles.button,
        isLink && styles.link,
        grow && styles.grow,
        { backgroundColor: fill, borderColor: edge },
      ]}
      {...props}
    >
      {icon && <Icon name={icon} color={text} />}
      <AppText
        variant={isLink || icon ? 'body' : 'rowTitle'}
        bold
        color={text}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZE.button,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.button,
    borderWidth: SIZE.border,
  },
  link: { minHeight: SIZE.touch, paddingHorizontal: SPACE.sm },
  grow: { flexGrow: 1 },
  label: { textAlign: 'center' },
});
