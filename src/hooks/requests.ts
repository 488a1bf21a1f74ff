import { pageOf, type Page } from '@margenfox/contract';
import {
  onlineManager,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import type { z } from 'zod';
import { useToast } from '../design-system/surfaces/Toast';
import { useSession } from '../shared/context/contexts';
import type { Api } from '../shared/services/api';
import { failureCodeOf, isRefusal } from '../shared/services/apiError';
import { NOT_SAVED } from '../shared/services/savedData';
import { useWords } from './useWords';

export type Read<Answer> = UseQueryResult<Answer>;
export type ListRead<Item> = UseInfiniteQueryResult<Item[]>;
export type Write<Input = void, Result = unknown> = UseMutationResult<
  Result,
  Error,
  Input
>;

interface ReadOptions<Answer> {
  params?: object;
  enabled?: boolean;
  /** False for answers that are of no use offline, such as a search's. */
  saved?: boolean;
  /** In how many milliseconds to read again, while the screen shows. */
  pollMs?: (answer: Answer) => number | false;
}

export function useOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () =>
    onlineManager.isOnline(),
  );
}

/** A read shows its saved answer at once, and refreshes it whenever its screen comes into view. */
export function useRead<Answer>(
  url: string,
  answer: z.ZodType<Answer>,
  options: ReadOptions<Answer> = {},
): Read<Answer> {
  const { params = {}, enabled = true, saved = true, pollMs } = options;
  const { api } = useSession();
  return useQuery({
    queryKey: [url, params],
    queryFn: ({ signal }) => api.get(url, answer, { params, signal }),
    enabled: useIsFocused() && enabled,
    refetchInterval: ({ state }) =>
      state.data !== undefined && pollMs?.(state.data),
    ...(!saved && NOT_SAVED),
  });
}

function itemsOf<Item>({ pages }: InfiniteData<Page<Item>, unknown>): Item[] {
  return pages.flatMap(page => page.items);
}

export function useList<Item>(
  url: string,
  item: z.ZodType<Item, Item>,
  options: ReadOptions<Item[]> = {},
): ListRead<Item> {
  const { params = {}, enabled = true, saved = true, pollMs } = options;
  const { api } = useSession();
  return useInfiniteQuery<
    Page<Item>,
    Error,
    Item[],
    [string, object],
    string | null
  >({
    queryKey: [url, params],
    queryFn: ({ signal, pageParam: cursor }) =>
      api.get(url, pageOf(item), { params: { ...params, cursor }, signal }),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    select: itemsOf,
    enabled: useIsFocused() && enabled,
    refetchInterval: ({ state }) =>
      state.data !== undefined && pollMs?.(itemsOf(state.data)),
    ...(!saved && NOT_SAVED),
  });
}

/** A write refreshes what is on screen. If it fails, a toast says why and, where that can help, offers a retry. */
export function useWrite<Input = void, Result = unknown>(
  write: (api: Api, input: Input) => Promise<Result>,
  onSuccess?: (result: Result, input: Input) => void,
): Write<Input, Result> {
  const { api, queryClient } = useSession();
  const { t } = useWords();
  const toast = useToast();
  const mutation: Write<Input, Result> = useMutation({
    mutationFn: (input: Input) => write(api, input),
    onSuccess: (result, input) => onSuccess?.(result, input),
    onError(error, input) {
      const retry = {
        label: t('common.retry'),
        onPress: () => mutation.mutate(input),
      };
      toast({
        text: t(`failure.${failureCodeOf(error)}`),
        action: isRefusal(error) ? undefined : retry,
      });
    },
    onSettled() {
      queryClient.invalidateQueries();
    },
  });
  return mutation;
}
