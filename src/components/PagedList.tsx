import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import styled from 'styled-components/native/core';
import type { PagedListState } from '../api/usePagedList';
import { QueryView } from './QueryView';
import { EmptyState, type EmptyStateProps } from './ui/EmptyState';
import { useContentPadding, useRefreshControl } from './ui/Screen';
import { Skeleton } from './ui/Skeleton';
import { Divider } from './ui/Stack';

interface PagedListProps<Item> {
  list: PagedListState<Item>;
  /** Define it outside the component, or memoize it, so that rows do not re-render. */
  renderItem(item: Item): ReactElement;
  emptyState: EmptyStateProps;
  /** Pass it while a search or a filter is set: an empty list then offers to clear them. */
  onClearFilters?(): void;
  header?: ReactElement;
  /** Separates `ListRow`s with dividers, where the default separates cards with a gap. */
  hasDividers?: boolean;
}

// The default of 21 screens of rows makes each search and each synced change slow to render.
const RENDERED_SCREEN_COUNT = 5;

/** The one list: virtualized and paged, with its loading, error, empty and no-match states. */
export function PagedList<Item extends { id: string }>({
  list,
  renderItem,
  emptyState,
  onClearFilters,
  header,
  hasDividers,
}: PagedListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const renderRow = useCallback(
    ({ item }: { item: Item }) => renderItem(item),
    [renderItem],
  );
  const noMatchState = onClearFilters && {
    icon: SearchX,
    title: t('states.noMatchTitle'),
    guidance: t('states.noMatch'),
    action: { label: t('actions.clearFilters'), onPress: onClearFilters },
  };
  return (
    <FlatList
      data={list.data}
      renderItem={renderRow}
      keyExtractor={getItemId}
      ItemSeparatorComponent={hasDividers ? Divider : CardGap}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <QueryView query={list} skeleton={<Skeleton />}>
          {() => <EmptyState {...(noMatchState ?? emptyState)} />}
        </QueryView>
      }
      ListFooterComponent={
        list.isLoadingMore ? (
          <>
            <CardGap />
            <Skeleton cardCount={1} />
          </>
        ) : null
      }
      windowSize={RENDERED_SCREEN_COUNT}
      onEndReached={list.loadMore}
      onEndReachedThreshold={1}
      refreshControl={useRefreshControl(list.refetch)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useContentPadding()}
    />
  );
}

function getItemId(item: { id: string }): string {
  return item.id;
}

function CardGap(): ReactNode {
  return <Gap />;
}

const Gap = styled.View`
  height: ${({ theme }) => theme.spacing.md}px;
`;
