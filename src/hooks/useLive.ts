import { useEffect, useEffectEvent, useState } from 'react';
import { type Live, retain, type Source, useLiveStore } from '@/store/live';

const NOTHING_YET = {};

export function useLive<T>(source: Source<T> | null): Live<T> {
  const key = source?.key;
  const start = useEffectEvent(() => (source ? retain(source) : undefined));
  useEffect(() => start(), [key]);
  return useLiveStore((all) => (key ? all[key] : undefined) ?? NOTHING_YET) as Live<T>;
}

export interface Paged<T> extends Live<T[]> {
  /** Absent while a page is loading, and once there is no more. */
  loadMore?: () => void;
  /** How many it has asked for. */
  limit?: number;
}

export const FIRST_PAGE = 20;

/** A live list that shows its first page, and doubles each time its end is reached. */
export function usePaged<T>(sourceOf: (limit: number) => Source<T[]>): Paged<T> {
  const listKey = sourceOf(FIRST_PAGE).key;
  const [grown, setGrown] = useState<{ listKey: string; limit: number; shown: T[] }>();
  const { limit = FIRST_PAGE, shown } = grown?.listKey === listKey ? grown : {};
  const { data, error } = useLive(sourceOf(limit));
  return {
    data: error === 'denied' ? undefined : (data ?? shown),
    error,
    limit,
    loadMore: data?.length === limit ? () => setGrown({ listKey, limit: limit * 2, shown: data }) : undefined,
  };
}
