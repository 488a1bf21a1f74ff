import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- Text as it is searched: lower case, without accents.
    create function fold(text) returns text language sql immutable parallel safe as $$
      select replace(lower(regexp_replace(normalize($1, nfd), '[\\u0300-\\u036f]', '', 'g')), 'ß', 'ss')
    $$;

    create table products (
      id uuid primary key default gen_random_uuid(),
      seller_id uuid not null references sellers on delete cascade,
      asin text not null,
      title text not null,
      skus text not null,
      ean text,
      image_url text,
      pack_size integer,
      status text,
      stock_available integer,
      stock_inbound integer,
      monitored boolean not null default false,
      search_text text generated always as (
        fold(title || ' ' || asin || ' ' || coalesce(ean, '') || ' ' || skus)
      ) stored,
      unique (seller_id, asin)
    );
    create index on products (seller_id, fold(title), asin);
    create index on products (seller_id, status, fold(title), asin);
    create index on products (seller_id) where monitored;

    create table listings (
      seller_id uuid not null references sellers on delete cascade,
      sku text not null,
      market text not null,
      asin text not null,
      status text not null,
      primary key (seller_id, sku, market)
    );
    create index on listings (seller_id, asin);

    create table offers (
      product_id uuid not null references products on delete cascade,
      market text not null,
      seller_id uuid not null,
      sku text not null,
      buy_box_price numeric,
      buy_box_is_ours boolean not null default false,
      seller_count integer not null default 0,
      updated_at timestamptz,
      asked_at timestamptz,
      was_monitored boolean not null default false,
      primary key (product_id, market)
    );
    create index on offers (seller_id, asked_at nulls first);

    create table alerts (
      id uuid primary key default gen_random_uuid(),
      product_id uuid not null references products on delete cascade,
      market text not null,
      type text not null,
      old_value numeric,
      new_value numeric,
      at timestamptz not null,
      read boolean not null default false
    );
    create index on alerts (product_id, at);

    create table catalog_lookups (
      seller_id uuid not null references sellers on delete cascade,
      identifier text not null,
      matches jsonb not null,
      fetched_at timestamptz not null,
      primary key (seller_id, identifier)
    );

    create table fee_quotes (
      seller_id uuid not null references sellers on delete cascade,
      asin text not null,
      market text not null,
      sale_price numeric,
      fees jsonb,
      fetched_at timestamptz not null,
      primary key (seller_id, asin, market)
    );

    create table stock_choices (
      seller_id uuid not null references sellers on delete cascade,
      market text not null,
      local_stock boolean not null,
      primary key (seller_id, market)
    );

    create table vat_choices (
      seller_id uuid not null references sellers on delete cascade,
      asin text not null,
      market text not null,
      vat_rate numeric not null,
      primary key (seller_id, asin, market)
    );
  `.execute(db);
}
