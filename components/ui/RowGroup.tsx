// A card of rows with a line between each two.
import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLOR, SIZE, SPACE } from '@/constants/tokens';
import { Panel } from './Panel';

export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Panel flush>
      {Children.map(
        children,
        (row, index) => row && <View style={[styles.row, index > 0 && styles.divided]}>{row}</View>,
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs },
  divided: { borderTopWidth: SIZE.border, borderTopColor: COLOR.line },
});
