import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table customer_returns (
      seller_id uuid not null references sellers on delete cascade,
      at timestamptz not null,
      order_ref text not null,
      sku text not null,
      fnsku text,
      units integer not null,
      amazon_at_fault boolean not null
    );
    create index on customer_returns (seller_id, at);

    create table replacements (
      seller_id uuid not null references sellers on delete cascade,
      at timestamptz not null,
      order_ref text not null,
      replacement_order_ref text not null,
      sku text not null,
      units integer not null
    );
    create index on replacements (seller_id, at);

    create table reimbursements (
      seller_id uuid not null references sellers on delete cascade,
      at timestamptz not null,
      ref text not null,
      original_ref text,
      case_number text,
      order_ref text,
      sku text,
      fnsku text,
      reason text not null,
      euros numeric,
      cash_units integer not null,
      units_in_kind integer not null
    );
    create index on reimbursements (seller_id, at);

    create table reimbursement_notices (
      seller_id uuid not null references sellers on delete cascade,
      ref text not null,
      due boolean not null,
      primary key (seller_id, ref)
    );

    create table ledger_entries (
      seller_id uuid not null references sellers on delete cascade,
      at timestamptz not null,
      kind text not null,
      fnsku text not null,
      asin text not null,
      sku text not null,
      title text not null,
      reference text,
      units integer not null,
      unreconciled_units integer
    );
    create index on ledger_entries (seller_id, at);

    create table inbound_items (
      seller_id uuid not null references sellers on delete cascade,
      shipment_ref text not null,
      sku text not null,
      fnsku text,
      shipped integer not null,
      received integer
    );
    create index on inbound_items (seller_id, shipment_ref);

    -- Open returns and findings alike: units that Amazon may owe for.
    create table losses (
      id uuid primary key default gen_random_uuid(),
      seller_id uuid not null references sellers on delete cascade,
      kind text not null,
      key text not null,
      pool text not null,
      case_type text not null,
      asin text not null,
      sku text not null,
      market text not null,
      order_ref text,
      was_replaced boolean not null default false,
      fnsku text,
      refs text[] not null default '{}',
      occurred_on date not null,
      costed_on date not null,
      claimable_from date not null,
      deadline date not null,
      owed_units integer not null,
      payments jsonb not null,
      state text not null default 'found',
      unique (seller_id, key)
    );
    create index on losses (seller_id, kind, deadline) where owed_units > 0;

    create table cases (
      id uuid primary key default gen_random_uuid(),
      seller_id uuid not null references sellers on delete cascade,
      loss_id uuid not null unique references losses on delete cascade,
      reference text not null,
      external_case_id text,
      state text not null default 'draft',
      standing text not null,
      units integer not null,
      unit_cost numeric,
      unit_payout numeric,
      earlier_payments text[] not null,
      handed_over_at timestamptz,
      closed_by_seller boolean not null default false,
      amazon_status text,
      amazon_updated_at timestamptz,
      reimbursed numeric,
      units_in_kind integer not null default 0,
      too_low boolean not null default false,
      shortfall numeric,
      followed_up_amount numeric,
      created_at timestamptz not null,
      updated_at timestamptz not null,
      unique (seller_id, reference)
    );
    create index on cases (seller_id, updated_at, id);

    create view loss_details as
    select losses.*, products.id as product_id, title, image_url, pack_size,
      average_cost(seller_id, asin, costed_on) as unit_cost,
      (
        select (revenue_net - fees) / units
        from sales
        where seller_id = losses.seller_id and order_ref = losses.order_ref
          and sku = losses.sku and revenue_net > fees
      ) as unit_payout,
      (select id from cases where loss_id = losses.id) as case_id
    from losses join products using (seller_id, asin);

    create table case_messages (
      id uuid primary key default gen_random_uuid(),
      position bigint generated always as identity,
      case_id uuid not null references cases on delete cascade,
      kind text not null,
      author text not null,
      body text not null,
      at timestamptz not null,
      handed_over boolean not null default false,
      sent boolean not null default false,
      contact_ref text,
      unique (case_id, contact_ref)
    );
    create unique index on case_messages (case_id, kind) where kind in ('claim', 'facts');
    create unique index on case_messages (case_id) where not sent;

    create table automation (
      seller_id uuid primary key references sellers on delete cascade,
      auto_open_approved boolean not null default false,
      daily_limit integer not null default 5,
      used integer not null default 0,
      counted_day date,
      counted_until timestamptz
    );
  `.execute(db);
}
