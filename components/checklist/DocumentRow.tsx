// A row of the Documents list. It reads its own item, so a tap redraws this row and no other.
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/tokens';
import { useRuntime } from '@/hooks/runtime';
import { useItem } from '@/hooks/use-checklist';
import { useItemActions } from '@/hooks/use-item-actions';
import { usePart } from '@/hooks/use-readable';
import { useToday } from '@/hooks/use-today';
import { highlightsOf } from '@/lib/checklist/highlight';
import { ItemCard } from './ItemCard';
import { SwipeActions } from './SwipeActions';

interface Props {
  itemId: string;
  onOpen: (itemId: string) => void;
}

function LiveCard({ itemId, onOpen }: Props): ReactElement | null {
  const { finder, wording } = useRuntime();
  const item = useItem(itemId);
  const today = useToday();
  const matchers = usePart(finder.listing, (listing) =>
    listing.matchers.length > 0 ? listing.matchers : null,
  );
  const { cycle, markDone, remove } = useItemActions(itemId);
  if (!item) return null;

  return (
    <ItemCard
      item={item}
      today={today}
      highlights={matchers ? highlightsOf(item, matchers) : undefined}
      onOpen={() => onOpen(itemId)}
      onCycle={cycle}
      accessibilityActions={[
        { name: 'done', label: wording.states.done },
        { name: 'delete', label: wording.common.delete },
      ]}
      onAccessibilityAction={({ nativeEvent }) =>
        nativeEvent.actionName === 'done' ? markDone() : remove()
      }
    />
  );
}

export const DocumentRow = memo(function DocumentRow(props: Props): ReactElement {
  return (
    <View style={styles.row}>
      <SwipeActions itemId={props.itemId}>
        <LiveCard {...props} />
      </SwipeActions>
    </View>
  );
});

const styles = StyleSheet.create({ row: { paddingVertical: SPACE.xs } });
