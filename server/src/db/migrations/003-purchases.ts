import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table imports (
      id uuid primary key default gen_random_uuid(),
      seller_id uuid not null references sellers on delete cascade,
      source text not null,
      state text not null,
      content bytea,
      content_hash text not null,
      fingerprint text,
      repeats uuid references imports on delete cascade,
      attempts integer not null default 0,
      progress real not null default 0,
      failure text,
      supplier text,
      date date,
      printed_total numeric,
      gap numeric,
      other_charges numeric,
      created_at timestamptz not null,
      unique (seller_id, content_hash),
      unique (seller_id, fingerprint)
    );
    create index on imports (repeats);

    create table purchases (
      seller_id uuid not null references sellers on delete cascade,
      id text not null,
      identifier text,
      asin text,
      title text,
      quantity integer check (quantity >= 1),
      unit_cost_net numeric(16, 4) not null check (unit_cost_net >= 0),
      pack_size integer check (pack_size >= 1),
      counted_in text,
      vat_rate numeric,
      supplier text not null,
      date date not null,
      note text not null,
      source text not null,
      needs_review boolean not null,
      match_state text not null,
      candidates jsonb not null default '[]',
      import_id uuid references imports on delete set null,
      line_total numeric,
      created_at timestamptz not null,
      edited_at timestamptz not null,
      deleted_at timestamptz,
      counts boolean generated always as (
        match_state = 'matched' and not needs_review and deleted_at is null
      ) stored,
      search_text text generated always as (
        fold(
          coalesce(title, '') || ' ' || coalesce(identifier, '') || ' ' ||
          coalesce(asin, '') || ' ' || supplier || ' ' || note
        )
      ) stored,
      primary key (seller_id, id),
      check (needs_review or (identifier, quantity, vat_rate) is not null)
    );
    create index on purchases (seller_id, asin, date) where counts;
    create index on purchases (seller_id, date, created_at, id) where deleted_at is null;
    create index on purchases (seller_id) where match_state in ('lookingUp', 'notFound');
    create index on purchases (import_id) where import_id is not null;

    -- What a unit sold on a day cost: the quantity-weighted average of the
    -- purchases dated on or before it, or null without any.
    create function average_cost(seller uuid, product text, day date) returns numeric
    language sql stable parallel safe as $$
      select round(
        sum(quantity * unit_cost_net) /
        sum(quantity::numeric / case when counted_in = 'pieces' then pack_size else 1 end),
        10
      )
      from purchases
      where seller_id = seller and asin = product and date <= day and counts
    $$;
  `.execute(db);
}
