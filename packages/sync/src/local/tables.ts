import type { NextStep, OpResult, Reason, Status } from '@obt/rules';
import { RECORDS_TABLE, type Migration, type RecordColumns, type StoreTables } from '@obt/store';
import type { Generated, Kysely } from 'kysely';

type Bit = 0 | 1;

export interface PhoneTables extends StoreTables {
  /** The confirmed state of each row that an unconfirmed op has changed in `records`. */
  shadows: RecordColumns;
  /** The server's rows as a carry file told them. They lie between the confirmed rows and the ops until the next pull. */
  carried: RecordColumns;
  /** The outbox. Confirmed ops stay, to be offered again to a server that has forgotten them. */
  ops: {
    seq: Generated<number>;
    id: string;
    org_id: string;
    member_id: string;
    scope: string;
    op: string;
    confirmed: Bit;
    status: OpResult['status'] | null;
    reason: Reason | null;
    unread: Bit;
    receipt: string | null;
    /** It came in a file, from another phone. */
    is_carried: Generated<Bit>;
    signature: Generated<string | null>;
    /** A file says that the server has it, and so the rows in `carried` already show it. */
    delivered: Generated<Bit>;
  };
  people: {
    user_id: string;
    server_url: string;
    server_key: string;
    email: string | null;
    cursor: string | null;
    /** The server no longer takes this person's refresh token. */
    expired: Bit;
    synced_at: number | null;
    pin_hash: string | null;
    pass: string;
    /** The server was restored, and has not been shown the pass since. */
    must_rejoin: Bit;
  };
  /** Writes on a server that this phone counts on, until a pull has found that the server remembers them. */
  witnesses: { server_key: string; witness: string };
  /** `audiences` is what the member could see at the end of this person's last pull, as JSON. */
  seats: { user_id: string; org_id: string; member_id: string; removed: Bit; audiences: string | null };
  /** The audio on this phone. */
  audio: {
    org_id: string;
    take_id: string;
    passage_id: string;
    /** The op in this phone's outbox that tells of it. */
    op_id: string | null;
    /** Its recording op as JSON, to give back to a server that has forgotten it. */
    origin: string | null;
    size: number;
    on_server: Bit;
    /** Its file is damaged, missing or being removed. */
    unusable: Bit;
    /** This phone has put it in a carry file. */
    passed_on: Generated<Bit>;
  };
  download_parts: { org_id: string; take_id: string; start: number; bytes: Uint8Array };
  /** Counts of `passage_list`, kept by triggers. */
  tallies: { org_id: string; project_id: string; status: Status; passages: number; duration_ms: number };
  /** A new recording's copy, until its file has surely reached the disk. */
  spares: { org_id: string; take_id: string; bytes: Uint8Array };
  /** A run of the microphone that has not all become takes. Its audio before `done_ms` is dealt with. */
  sittings: {
    id: string;
    member_id: string;
    request: string;
    file_uri: string | null;
    read_bytes: number;
    done_ms: number;
    finished: Bit;
  };
  sitting_pieces: {
    sitting_id: string;
    holds: 'frames' | 'levels';
    start_ms: number;
    end_ms: number;
    bytes: Uint8Array;
  };
  /** Values that never sync. `owner` is the member that they leave with, or empty for the phone's own. */
  preferences: { owner: string; key: string; value: string };
  /** Kept by triggers, so that lists and counts never parse a row. */
  passage_list: {
    org_id: string;
    id: string;
    project_id: string;
    book: string | null;
    sort_order: number;
    status: Status;
    next: NextStep;
    archived: Bit;
    returned: Bit;
    flagged: Bit;
    assignee_id: string | null;
    back_translator_id: string | null;
    reviewer_id: string | null;
    since: number;
    duration_ms: number;
    recorded_by: string;
    back_translated_by: string;
    updated_at: number;
  };
}

export type PhoneDb = Kysely<PhoneTables>;

const UNLIST = `delete from passage_list where org_id = old.org_id and id = old.id;`;
const LIST = `
  insert into passage_list
  select new.org_id, new.id, new.data ->> 'projectId', new.data ->> 'book', new.data ->> 'order',
    new.data ->> 'status', new.data ->> 'next', new.data ->> 'archived', new.data ->> 'returned',
    json_array_length(new.data, '$.flags') > 0, new.data ->> 'assigneeId', new.data ->> 'backTranslatorId',
    new.data ->> 'reviewerId', new.data ->> 'since', new.data ->> 'durationMs',
    new.data ->> 'recordedBy', new.data ->> 'backTranslatedBy', new.data ->> 'updatedAt'
  where new.data is not null;`;

const tally = (row: string, sign: number) => `
  insert into tallies values (${row}.org_id, ${row}.project_id, ${row}.status, ${sign}, ${sign} * ${row}.duration_ms)
  on conflict do update set passages = passages + excluded.passages, duration_ms = duration_ms + excluded.duration_ms;`;

/** Returned or assigned. A query must say it in these words to use their index. */
export const IS_SINGLED_OUT = '(returned or coalesce(assignee_id, back_translator_id, reviewer_id) is not null)';

export const PHONE_MIGRATIONS: Migration[] = [
  [
    RECORDS_TABLE,
    `create index held_ops on records (org_id) where kind = 'heldOp'`,
    RECORDS_TABLE.replace('records', 'shadows'),
    RECORDS_TABLE.replace('records', 'carried'),
    `create table ops (
      seq integer primary key autoincrement, id text not null unique, org_id text not null, member_id text not null,
      scope text not null, op text not null, confirmed integer not null, status text, reason text,
      unread integer not null, receipt text, is_carried integer not null default 0, signature text,
      delivered integer not null default 0)`,
    `create index unconfirmed_ops on ops (confirmed, org_id, scope, member_id, is_carried, delivered)`,
    `create index ops_by_status on ops (status, member_id)`,
    `create table people (
      user_id text primary key, server_url text not null, server_key text not null, email text, cursor text,
      expired integer not null, synced_at integer, pin_hash text, pass text not null, must_rejoin integer not null)`,
    `create table witnesses (server_key text not null, witness text not null, primary key (server_key, witness))`,
    `create table seats (
      user_id text not null, org_id text not null, member_id text not null, removed integer not null, audiences text,
      primary key (user_id, org_id))`,
    `create table audio (
      org_id text not null, take_id text not null, passage_id text not null, op_id text, origin text,
      size integer not null, on_server integer not null, unusable integer not null,
      passed_on integer not null default 0, primary key (org_id, take_id))`,
    `create index unsent_audio on audio (on_server)`,
    `create table download_parts (
      org_id text not null, take_id text not null, start integer not null, bytes blob not null,
      primary key (org_id, take_id, start))`,
    `create table spares (org_id text not null, take_id text not null, bytes blob not null)`,
    `create table sittings (
      id text primary key, member_id text not null, request text not null, file_uri text, read_bytes integer not null,
      done_ms real not null, finished integer not null)`,
    `create table sitting_pieces (
      sitting_id text not null, holds text not null, start_ms real not null, end_ms real not null, bytes blob not null)`,
    `create table preferences (owner text not null, key text not null, value text not null, primary key (owner, key))`,
    `create table passage_list (
      org_id text not null, id text not null, project_id text not null, book text, sort_order integer not null,
      status text not null, next text not null, archived integer not null, returned integer not null,
      flagged integer not null, assignee_id text, back_translator_id text, reviewer_id text,
      since integer not null, duration_ms integer not null, recorded_by text not null,
      back_translated_by text not null, updated_at integer not null, primary key (org_id, id)) without rowid`,
    `create index passages_in_order on passage_list (org_id, project_id, archived, sort_order, book, status)`,
    `create index passages_by_status on passage_list (org_id, archived, project_id, status, updated_at)`,
    `create index passages_by_next on passage_list (org_id, next, status, sort_order)`,
    `create index passages_begun_first on passage_list (org_id, status = 'notStarted', sort_order, next)`,
    `create index singled_out_passages on passage_list (org_id, next) where ${IS_SINGLED_OUT}`,
    `create index flagged_passages on passage_list (org_id, sort_order) where flagged`,
    `create table tallies (
      org_id text not null, project_id text not null, status text not null, passages integer not null,
      duration_ms integer not null, primary key (org_id, project_id, status)) without rowid`,
    `create trigger count_in after insert on passage_list when not new.archived begin ${tally('new', 1)} end`,
    `create trigger count_out after delete on passage_list when not old.archived begin ${tally('old', -1)} end`,
    `create trigger list_new after insert on records when new.kind = 'passage' begin ${LIST} end`,
    `create trigger list_changed after update on records when new.kind = 'passage' begin ${UNLIST} ${LIST} end`,
    `create trigger list_gone after delete on records when old.kind = 'passage' begin ${UNLIST} end`,
  ],
];
