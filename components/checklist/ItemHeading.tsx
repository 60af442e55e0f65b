// An item's title and, in search results, the hits in it and in its notes.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { COLOR } from '@/constants/tokens';
import type { Highlights, TextRun } from '@/lib/checklist/highlight';
import type { Item } from '@/lib/model/records';

const marked = (runs: readonly TextRun[]): ReactNode =>
  runs.map((run, index) =>
    run.marked ? (
      <Text key={index} testID="search-hit" style={styles.hit}>
        {run.text}
      </Text>
    ) : (
      run.text
    ),
  );

export function ItemHeading({
  item,
  highlights,
}: {
  item: Item;
  highlights?: Highlights;
}): ReactElement {
  return (
    <>
      <AppText variant="rowTitle" color={item.state === 'done' ? COLOR.muted : COLOR.ink}>
        {highlights ? marked(highlights.title) : item.title}
      </AppText>
      {highlights?.notes && (
        <AppText variant="caption" color={COLOR.secondary}>
          {marked(highlights.notes)}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({ hit: { backgroundColor: COLOR.highlight, color: COLOR.ink } });
