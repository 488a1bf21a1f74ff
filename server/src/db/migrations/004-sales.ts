import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table sales (
      seller_id uuid not null references sellers on delete cascade,
      order_ref text not null,
      sku text not null,
      asin text not null,
      market text not null,
      sold_at timestamptz not null,
      sold_on date not null,
      units integer not null check (units >= 1),

      -- As the order states it.
      updated_at timestamptz not null,
      is_business boolean not null,
      order_gross numeric,
      order_vat numeric,
      order_extras numeric not null,

      unit_fee_estimate numeric,
      estimate_asked_at timestamptz,

      -- Worked out from the order, its postings, the estimate and the purchases.
      revenue_gross numeric(24, 10),
      revenue_net numeric(24, 10),
      fees numeric(24, 10),
      unposted_units integer not null,
      unit_cost numeric(24, 10),

      announced boolean not null,
      primary key (seller_id, order_ref, sku)
    );
    create index on sales (seller_id, sold_at);
    create index on sales (seller_id, asin, sold_at);
    create index on sales (seller_id, asin, sold_on) where unit_cost is null;
    create index on sales (seller_id, sold_at) where unposted_units > 0;
    create index on sales (seller_id) where not announced;
    create index on sales (seller_id) where order_vat is not null;

    -- The units of each product's sales that have no cost. The triggers keep it
    -- in step, so that listing the largest needs no sum over all of them.
    create table uncosted_units (
      seller_id uuid not null references sellers on delete cascade,
      asin text not null,
      units integer not null,
      primary key (seller_id, asin)
    );
    create index on uncosted_units (seller_id, units, asin) where units > 0;

    create function count_uncosted_units() returns trigger language plpgsql as $$
    declare
      direction integer := tg_argv[0];
    begin
      insert into uncosted_units
      select seller_id, asin, direction * sum(units)
      -- The join leaves out a seller who is being deleted.
      from changed join sellers on sellers.id = seller_id
      where unit_cost is null
      group by seller_id, asin
      on conflict (seller_id, asin) do update set units = uncosted_units.units + excluded.units;
      return null;
    end $$;
    create trigger add_inserted after insert on sales
      referencing new table as changed execute function count_uncosted_units('1');
    create trigger add_updated after update on sales
      referencing new table as changed execute function count_uncosted_units('1');
    create trigger subtract_updated after update on sales
      referencing old table as changed execute function count_uncosted_units('-1');
    create trigger subtract_deleted after delete on sales
      referencing old table as changed execute function count_uncosted_units('-1');

    -- Keeps a report that is older than the cancellation from bringing a sale back.
    create table cancellations (
      seller_id uuid not null references sellers on delete cascade,
      order_ref text not null,
      sku text not null,
      primary key (seller_id, order_ref, sku)
    );

    create table postings (
      seller_id uuid not null references sellers on delete cascade,
      transaction_ref text not null,
      position integer not null,
      kind text not null,
      order_ref text not null,
      sku text not null,
      market text not null,
      posted_at timestamptz not null,
      units integer not null,
      gross numeric not null,
      item_gross numeric not null,
      vat numeric,
      fees numeric not null,
      primary key (seller_id, transaction_ref, position)
    );
    create index on postings (seller_id, order_ref);
    create index on postings (seller_id, posted_at) where kind = 'refund';
  `.execute(db);
}
