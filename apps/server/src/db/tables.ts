import type { Audio } from '@obt/rules';
import { RECORDS_TABLE, type Migration, type StoreTables } from '@obt/store';
import type { Kysely } from 'kysely';

type Bit = 0 | 1;

export type JobKind = 'emptyTrash' | 'dropUpload' | 'findAudio';

export interface ServerTables extends StoreTables {
  /** Each organization's counter, and the random mark of its latest write. */
  orgs: { id: string; counter: number; mark: string };
  /** Every (counter, mark) that an organization has had. A cursor that names another has seen a different past. */
  history: { org_id: string; counter: number; mark: string };
  /** An op that is waiting is here too, since it may wait only so long. */
  ops: { org_id: string; id: string; op: string; result: string; received_at: number };
  /** The latest op about each subject, which the next one's receipt names. */
  turns: { org_id: string; subject: string; op_id: string };
  jobs: { kind: JobKind; org_id: string; take_id: string; run_at: number; failures: number };
  media: {
    org_id: string;
    take_id: string;
    passage_id: string;
    size: number;
    sha256: string;
    format: Audio['format'];
    stored: Bit;
  };
  users: { id: string; email: string | null };
  /** The memberships that a user opens. A sign-in link makes a new user with one seat, so it opens no other. */
  seats: { user_id: string; org_id: string; member_id: string };
  sessions: {
    id: string;
    user_id: string;
    device_id: string;
    token_hash: string;
    created_at: number;
    seen_at: number;
    /** When it last pulled to the end. */
    synced_at: number | null;
  };
  /** Tells a session that was ended from one that a restore has made the server forget. */
  ended_sessions: { id: string };
  codes: { email: string; code_hash: string; expires_at: number; tries: number };
  /** `target` is an invite's id, a member's id or a new organization's name, by kind. */
  links: {
    token_hash: string;
    kind: 'invite' | 'signIn' | 'firstOrganization' | 'newOrganization';
    org_id: string | null;
    target: string | null;
    maker_id: string | null;
    expires_at: number | null;
  };
  /** Who joined on which try, so that trying again after a lost reply gives the same member. */
  joins: { attempt_hash: string; org_id: string; session_id: string };
  limits: { key: string; count: number; resets_at: number };
  secrets: { name: string; value: string };
}

export type Media = ServerTables['media'];
export type Db = Kysely<ServerTables>;

export const SERVER_MIGRATIONS: Migration[] = [
  [
    RECORDS_TABLE,
    `create unique index records_by_version on records (org_id, version)`,
    `create table orgs (id text primary key, counter bigint not null, mark text not null)`,
    `create table history (
      org_id text not null, counter bigint not null, mark text not null, primary key (org_id, counter))`,
    `create table ops (
      org_id text not null, id text not null, op text not null, result text not null, received_at bigint not null,
      primary key (org_id, id))`,
    `create table turns (
      org_id text not null, subject text not null, op_id text not null, primary key (org_id, subject))`,
    `create table jobs (
      kind text not null, org_id text not null, take_id text not null, run_at bigint not null,
      failures integer not null, primary key (kind, org_id, take_id))`,
    `create index jobs_by_time on jobs (run_at)`,
    `create table media (
      org_id text not null, take_id text not null, passage_id text not null, size bigint not null,
      sha256 text not null, format text not null, stored integer not null, primary key (org_id, take_id))`,
    `create table users (id text primary key, email text unique)`,
    `create table seats (
      user_id text not null, org_id text not null, member_id text not null, primary key (user_id, org_id))`,
    `create index seats_by_org on seats (org_id)`,
    `create table sessions (
      id text primary key, user_id text not null, device_id text not null, token_hash text not null unique,
      created_at bigint not null, seen_at bigint not null, synced_at bigint)`,
    `create table ended_sessions (id text primary key)`,
    `create index sessions_by_user on sessions (user_id)`,
    `create table codes (
      email text primary key, code_hash text not null, expires_at bigint not null, tries integer not null)`,
    `create table links (
      token_hash text primary key, kind text not null, org_id text, target text, maker_id text, expires_at bigint)`,
    `create table joins (attempt_hash text primary key, org_id text not null, session_id text not null)`,
    `create table limits (key text primary key, count integer not null, resets_at bigint not null)`,
    `create index limits_by_end on limits (resets_at)`,
    `create table secrets (name text primary key, value text not null)`,
  ],
];
