// The round "+" that floats over the list, above the banner.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Touch } from '@/components/ui/Touch';
import { COLOR, RADIUS, SHADOW, SIZE, SPACE } from '@/constants/tokens';

export function AddButton({
  label,
  onPress,
}: {
  label: string;
  onPress: () => void;
}): ReactElement {
  return (
    <Touch aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name="add" size="large" color={COLOR.onAction} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SPACE.gutter,
    bottom: SPACE.lg,
    // It comes before the list for the Tab key, so it has to be lifted over it.
    zIndex: 1,
    width: SIZE.addButton,
    height: SIZE.addButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: COLOR.action,
    boxShadow: SHADOW.large,
  },
});
