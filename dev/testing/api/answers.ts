import type { AxiosInstance, AxiosResponse } from 'axios';
import type { Page } from '@margenfox/contract';

/** Such as '404 notFound'. */
export function refusalOf({ status, data }: AxiosResponse): string {
  return `${status} ${data.code}`;
}

export function headingOf({ data }: AxiosResponse<string>): string | undefined {
  return /<h1>(.*)<\/h1>/.exec(data)?.[1];
}

/** Every page of a list. */
export async function listOf<Item>(
  api: AxiosInstance,
  path: string,
  params: object = {},
): Promise<Item[]> {
  const { data } = await api.get<Page<Item>>(path, { params });
  const cursor = data.nextCursor;
  const rest = cursor
    ? await listOf<Item>(api, path, { ...params, cursor })
    : [];
  return [...data.items, ...rest];
}
