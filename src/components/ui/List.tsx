import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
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

export function List<T extends { id: string }>({ live, header, empty, children }: Props<T>): ReactElement {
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
      onEndReached={live.loadMore}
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
