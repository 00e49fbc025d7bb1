import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { type LayoutChangeEvent, StyleSheet, View, type ViewProps } from 'react-native';
import type { Paged } from '@/hooks/useLive';
import { space } from '@/theme';
import { Placeholder } from './Loaded';

interface Props<T> {
  live: Paged<T>;
  header?: ReactElement;
  empty: ReactElement;
  children(item: T, previous: T | undefined): ReactElement;
}

const FROM_THE_TOP = { disabled: true };

/** A row can be measured after its item has left the list. FlashList throws for that, though the size no longer matters. */
function Cell({ onLayout, ...props }: ViewProps): ReactElement {
  function measured(event: LayoutChangeEvent): void {
    try {
      onLayout?.(event);
    } catch (error) {
      if (!String(error).includes('index out of bounds')) throw error;
    }
  }
  return <View {...props} onLayout={measured} />;
}

export function List<T extends { id: string }>({ live, header, empty, children }: Props<T>): ReactElement {
  // In a browser a hidden list has no height, and so is always at its end.
  const isShown = useIsFocused();
  return (
    <FlashList
      data={live.data}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <View style={styles.item}>{children(item, live.data?.[index - 1])}</View>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <View style={styles.item}>{live.data ? empty : <Placeholder error={live.error} />}</View>
      }
      CellRendererComponent={Cell}
      onEndReached={isShown ? live.loadMore : undefined}
      maintainVisibleContentPosition={FROM_THE_TOP}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.sm },
  content: { paddingBottom: space.lg },
});
