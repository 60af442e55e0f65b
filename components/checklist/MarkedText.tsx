// Text with its search hits highlighted.
import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { COLOR } from '@/constants/tokens';
import type { TextRun } from '@/lib/checklist/highlight';

export function MarkedText({ runs }: { runs: readonly TextRun[] }): ReactNode {
  return runs.map(({ text, marked }, index) =>
    marked ? (
      <Text key={index} testID="search-hit" style={styles.marked}>
        {text}
      </Text>
    ) : (
      text
    ),
  );
}

const styles = StyleSheet.create({
  marked: { backgroundColor: COLOR.highlight, color: COLOR.ink },
});
