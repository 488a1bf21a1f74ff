import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table users (
      id uuid primary key default gen_random_uuid(),
      email text not null unique,
      password_hash text not null,
      language text not null,
      time_zone text not null default 'Europe/Berlin',
      has_signed_in boolean not null default false,
      muted_notifications text[] not null default '{}'
    );

    create table identities (
      provider text not null,
      subject text not null,
      user_id uuid not null references users on delete cascade,
      primary key (provider, subject),
      unique (user_id, provider)
    );

    create table sessions (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      auth_provider text not null,
      last_used_token text,
      push_token text,
      created_at timestamptz not null,
      refreshed_at timestamptz not null
    );
    create index on sessions (user_id);

    create table refresh_tokens (
      hash text primary key,
      session_id uuid not null references sessions on delete cascade,
      replaces text,
      created_at timestamptz not null
    );
    create index on refresh_tokens (session_id, created_at);

    create table password_links (
      hash text primary key,
      email text not null,
      expires_at timestamptz not null
    );

    -- The layout that rate-limiter-flexible expects.
    create table attempts (
      key varchar(255) primary key,
      points integer not null default 0,
      expire bigint
    );

    create table sellers (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null unique references users on delete cascade,
      amazon_seller_id text not null unique,
      encrypted_refresh_token text not null,
      needs_reconnect boolean not null default false,
      can_read_cases boolean not null default true,
      marketplaces text[] not null default '{}',
      home_market text not null default 'DE',
      connected_at timestamptz not null,
      history_from timestamptz,
      orders_read_to timestamptz not null,
      finances_read_to timestamptz not null,
      returns_checked_at timestamptz,
      findings_checked_at timestamptz,
      last_summary_day date,
      mailbox text not null unique
    );

    create table routines (
      seller_id uuid not null references sellers on delete cascade,
      name text not null,
      due_at timestamptz default '-infinity',
      requests bigint not null default 0,
      leased_until timestamptz not null default '-infinity',
      succeeded_at timestamptz,
      failure text,
      primary key (seller_id, name)
    );
    create index on routines (due_at);

    create table amazon_turns (
      seller_id uuid not null references sellers on delete cascade,
      operation text not null,
      refilled_at timestamptz not null,
      primary key (seller_id, operation)
    );

    create table report_reads (
      seller_id uuid not null references sellers on delete cascade,
      name text not null,
      read_at timestamptz,
      first_cancelled_at timestamptz,
      last_cancelled_at timestamptz,
      primary key (seller_id, name)
    );

    create table notifications (
      id bigint generated always as identity primary key,
      seller_id uuid not null references sellers on delete cascade,
      type text not null,
      title text not null,
      body text not null,
      product_id uuid,
      case_id uuid,
      created_at timestamptz not null
    );
    create index on notifications (seller_id, id);
  `.execute(db);
}
