// Reveals Done and Delete behind a row that is swiped left.
import { type ReactElement, type ReactNode, type RefObject, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touch } from '@/components/ui/Touch';
import { COLOR, RADIUS, SIZE, SPACE, TONE } from '@/constants/tokens';
import { useItemActions } from '@/hooks/use-item-actions';
import { useWording } from '@/hooks/use-wording';

/** Only one row is open at a time, so that it is clear whose buttons these are. */
let openRow: RefObject<SwipeableMethods | null> | undefined;

function takeTurn(row: RefObject<SwipeableMethods | null>): void {
  if (openRow !== row) openRow?.current?.close();
  openRow = row;
}

interface Props {
  itemId: string;
  children: (isSwiped: boolean) => ReactNode;
}

export function SwipeActions({ itemId, children }: Props): ReactElement {
  const { states, common } = useWording();
  const { markDone, remove } = useItemActions(itemId);
  const swipeable = useRef<SwipeableMethods>(null);
  const [isOpen, setOpen] = useState(false);
  const close = (): void => swipeable.current?.close();

  const buttons = [
    { label: states.done, icon: 'checkmark', color: TONE.green.text, run: markDone },
    { label: common.delete, icon: 'trash-outline', color: TONE.red.text, run: remove },
  ] as const;

  // The buttons exist only while they show, so that nothing hidden takes the focus.
  const renderButtons = (): ReactElement => (
    <View style={styles.buttons}>
      {isOpen &&
        buttons.map(({ label, icon, color, run }) => (
          <Touch
            key={label}
            style={[styles.button, { backgroundColor: color }]}
            onPress={() => {
              close();
              void run();
            }}
          >
            <Icon name={icon} color={COLOR.onAction} />
            <AppText variant="caption" bold color={COLOR.onAction}>
              {label}
            </AppText>
          </Touch>
        ))}
    </View>
  );

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      renderRightActions={renderButtons}
      onSwipeableOpenStartDrag={() => {
        takeTurn(swipeable);
        setOpen(true);
      }}
      onSwipeableClose={() => setOpen(false)}
    >
      {children(isOpen)}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  buttons: { width: SIZE.swipeAction * 2, flexDirection: 'row' },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: SPACE.xs,
    borderRadius: RADIUS.card,
  },
});
