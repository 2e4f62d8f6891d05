import { MAX_QUERY_LIMIT } from '@kapsel/domain/common';
import { useState } from 'react';
import { type Subscribe, useSubscription } from './useSubscription';

const PAGE_SIZE = 30;

/** A live list that grows a page at a time. `subscribe` takes the limit last. */
export function usePagedSubscription<Item>(
  subscribe: Subscribe<[ownerId: string, maxCount: number], Item[]>,
  ownerId: string,
) {
  const [maxCount, setMaxCount] = useState(PAGE_SIZE);
  const [previousItems, setPreviousItems] = useState<Item[]>();
  const { data, error, retry } = useSubscription(subscribe, [
    ownerId,
    maxCount,
  ]);

  function loadMore() {
    if (data?.length === maxCount && maxCount < MAX_QUERY_LIMIT) {
      setPreviousItems(data);
      setMaxCount(Math.min(maxCount + PAGE_SIZE, MAX_QUERY_LIMIT));
    }
  }

  return { items: data ?? previousItems, error, retry, loadMore };
}
