import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { isOfflineFailure } from '@/api/failure';
import { RowBones } from '@/components/skeletons/RowBones';
import { GUTTER } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { ListPage, PagedQuery } from '@/hooks/usePagedQuery';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { FailureNotice } from './FailureNotice';
import { FailureSlate } from './FailureSlate';
import { ListCell } from './ListCell';
import { Notice } from './Notice';

/** The next page is asked for this many screens before the end. */
const SCREENS_AHEAD = 3;
/** Points drawn beyond the screen's edge. Every row drawn is redrawn when a keystroke changes the list. */
const DRAWN_AHEAD = 150;

export interface PagedListProps<Item extends { id: number }> extends Pick<
  FlashListProps<Item>,
  'numColumns' | 'extraData' | 'onScroll'
> {
  ref?: Ref<FlashListRef<Item>>;
  list: PagedQuery<ListPage<Item>>;
  renderItem: FlashListProps<Item>['renderItem'];
  empty: ReactNode;
  header?: ReactNode;
  /** After the last item of the last page. */
  end?: ReactNode;
  skeleton?: ReactNode;
  nextPageSkeleton?: ReactNode;
  /** The margin that each item brings on its own sides. */
  itemInset?: number;
}

/** An endless list with all its states. Rows are recycled, so key any state inside one by its item's id. */
export function PagedList<Item extends { id: number }>(props: PagedListProps<Item>): ReactNode {
  const { list, empty, header, end, skeleton, nextPageSkeleton, itemInset = 0, ...flashList } = props;
  const { t } = useTranslation();
  const { data, error, hasNextPage, isFetching, isFetchNextPageError, fetchNextPage } = list.query;
  const refreshControl = usePullToRefresh(list.refresh);
  const inset = { paddingHorizontal: itemInset };

  // The end may come near while the list is busy or the phone offline, so the wish is kept until it can be met.
  const [nearEndOf, setNearEndOf] = useState<Item[]>();
  const online = useIsOnline();
  const mayLoad = hasNextPage && !isFetching && (!error || (online && isOfflineFailure(error)));
  useEffect(() => {
    if (mayLoad && nearEndOf === list.items) void fetchNextPage();
  }, [mayLoad, nearEndOf, list.items, fetchNextPage]);

  function footer(): ReactNode {
    if (!data) return error ? <FailureSlate error={error} onRetry={list.refresh} /> : (skeleton ?? <RowBones />);
    if (list.items.length === 0) return empty;
    if (!hasNextPage) return end;
    if (!error || isFetching) return nextPageSkeleton ?? <RowBones rows={1} />;
    const text = t(isOfflineFailure(error) ? 'common.needsConnection' : 'common.moreFailed');
    return <Notice text={text} action={{ label: t('common.retry'), onPress: fetchNextPage }} className="mt-2" />;
  }

  const refreshFailed = data && !isFetchNextPageError && !isOfflineFailure(error);
  return (
    <FlashList
      data={list.items}
      keyExtractor={(item) => String(item.id)}
      CellRendererComponent={ListCell}
      ListHeaderComponent={
        <View style={inset}>
          {header}
          {refreshFailed && <FailureNotice error={error} onRetry={list.refresh} className="mb-3" />}
        </View>
      }
      ListFooterComponent={<View style={inset}>{footer()}</View>}
      onEndReached={() => setNearEndOf(list.items)}
      onEndReachedThreshold={SCREENS_AHEAD}
      drawDistance={DRAWN_AHEAD}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={{ paddingHorizontal: GUTTER - itemInset, paddingBottom: 2 * GUTTER }}
      {...flashList}
    />
  );
}
