import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useContentPadding } from '../../hooks/useContentPadding';
import { CardRow } from './Card';
import { SectionHeader } from './SectionHeader';

/** FlashList would otherwise scroll to keep the first row still when one is inserted above it. */
const NO_SCROLL_ANCHORING = { disabled: true };

export type ListRef<T> = FlashListRef<ListEntry<T>>;

interface ListProps<T> {
  data: readonly T[];
  renderRow(item: T): ReactNode;
  keyExtractor?(item: T): string;
  /** Consecutive items with one title share a card under that heading. */
  getGroupTitle?(item: T): string;
  header?: ReactElement;
  footer?: ReactElement;
  emptyState?: ReactElement;
  ref?: Ref<ListRef<T>>;
}

/** An item with its position in its card. */
interface ListEntry<T> {
  item: T;
  groupTitle: string | undefined;
  isFirst: boolean;
  isLast: boolean;
}

/** FlashList renders a row again when its entry is a new object, so an unchanged one is reused. */
function buildEntries<T extends object>(
  data: readonly T[],
  getGroupTitle: ListProps<T>['getGroupTitle'],
  cache: WeakMap<T, ListEntry<T>>,
): ListEntry<T>[] {
  const titles = data.map((item) => getGroupTitle?.(item));
  return data.map((item, index) => {
    const groupTitle = titles[index];
    const isFirst = index === 0 || titles[index - 1] !== groupTitle;
    const isLast = index === data.length - 1 || titles[index + 1] !== groupTitle;
    const cachedEntry = cache.get(item);
    if (cachedEntry?.isFirst === isFirst && cachedEntry.isLast === isLast) return cachedEntry;
    const entry = { item, groupTitle, isFirst, isLast };
    cache.set(item, entry);
    return entry;
  });
}

/** A virtualized list whose rows form cards. */
export function List<T extends object>({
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
  const [entryCache] = useState(() => new WeakMap<T, ListEntry<T>>());

  function renderEntry({ item: { item, groupTitle, isFirst, isLast } }: { item: ListEntry<T> }) {
    return (
      <>
        {isFirst && groupTitle && (
          <View style={styles.groupHeader}>
            <SectionHeader title={groupTitle} />
          </View>
        )}
        <CardRow isFirst={isFirst} isLast={isLast}>
          {renderRow(item)}
        </CardRow>
      </>
    );
  }

  return (
    <FlashList<ListEntry<T>>
      ref={ref}
      data={buildEntries(data, getGroupTitle, entryCache)}
      renderItem={renderEntry}
      keyExtractor={keyExtractor && (({ item }) => keyExtractor(item))}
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
