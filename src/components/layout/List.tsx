import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useContentPadding } from '../../hooks/useContentPadding';
import { CardRow } from './Card';
import { SectionHeader } from './SectionHeader';

/** FlashList would otherwise scroll to keep the first row still when one is inserted above it. */
const NO_SCROLL_ANCHORING = { disabled: true };

interface ListProps<T> {
  data: readonly T[];
  renderRow(item: T): ReactNode;
  keyExtractor?(item: T): string;
  /** Consecutive items with one title share a card under that heading. */
  getGroupTitle?(item: T): string;
  header?: ReactElement;
  footer?: ReactElement;
  emptyState?: ReactElement;
  ref?: Ref<FlashListRef<T>>;
}

/** A virtualized list whose rows form cards. */
export function List<T>({
  data,
  renderRow,
  keyExtractor,
  getGroupTitle,
  header,
  footer,
  emptyState,
  ref,
}: ListProps<T>) {
  const contentPadding = useContentPadding();

  function isSameGroup(item: T, other: T | undefined): boolean {
    return other !== undefined && getGroupTitle?.(item) === getGroupTitle?.(other);
  }

  function renderItem({ item, index }: { item: T; index: number }) {
    const isFirst = !isSameGroup(item, data[index - 1]);
    return (
      <>
        {isFirst && getGroupTitle && (
          <View style={styles.groupHeader}>
            <SectionHeader title={getGroupTitle(item)} />
          </View>
        )}
        <CardRow isFirst={isFirst} isLast={!isSameGroup(item, data[index + 1])}>
          {renderRow(item)}
        </CardRow>
      </>
    );
  }

  return (
    <FlashList
      ref={ref}
      data={data}
      renderItem={renderItem}
      keyExtractor={keyExtractor}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      contentContainerStyle={contentPadding}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      ListEmptyComponent={emptyState}
    />
  );
}

const styles = StyleSheet.create({
  groupHeader: { paddingTop: SPACING.md },
  footer: { paddingTop: SPACING.md },
});
