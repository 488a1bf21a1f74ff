import { AmazonError } from './amazonError.ts';

export interface AmazonPage<Item> {
  items: Item[];
  nextToken: string | null | undefined;
}

type PageReader<Item> = (
  token: string | undefined,
) => Promise<AmazonPage<Item>>;

/** Only a missing token ends a list: Amazon sends empty pages in the middle of one. */
export async function* eachPage<Item>(
  readPage: PageReader<Item>,
): AsyncGenerator<Item[]> {
  const seen = new Set<string>();
  let token: string | undefined;
  for (;;) {
    const { items, nextToken } = await readPage(token);
    yield items;
    if (!nextToken) {
      return;
    }
    if (seen.has(nextToken)) {
      throw new AmazonError('unreadable', 'Amazon repeated a page token');
    }
    seen.add(nextToken);
    token = nextToken;
  }
}

export async function allPages<Item>(
  readPage: PageReader<Item>,
): Promise<Item[]> {
  const pages: Item[][] = [];
  for await (const items of eachPage(readPage)) {
    pages.push(items);
  }
  return pages.flat();
}
