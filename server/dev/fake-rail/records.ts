import pg from 'pg';
import type { ChargeResult, Money, OperationResult } from '../../src/rail/payment-rail.js';

export type RecordKind = 'charge' | 'card_read' | 'terminal' | 'payout' | 'refund' | 'airtime';

export interface RailRecord<Result = ChargeResult | OperationResult, Request = Money> {
  reference: string;
  kind: RecordKind;
  request: Request;
  result: Result;
}

/** The provider's own books. They live in PostgreSQL, so several processes share one fake rail. */
export class RailRecords {
  readonly pool: pg.Pool;

  constructor(databaseUrl: string) {
    this.pool = new pg.Pool({ connectionString: databaseUrl, max: 4 });
    // A dropped idle connection is replaced at the next query.
    this.pool.on('error', () => {});
  }

  async createTable(): Promise<void> {
    await this.pool.query(`
      create schema if not exists fake_rail;
      create table if not exists fake_rail.records (
        reference text primary key,
        kind text not null,
        request jsonb not null,
        result jsonb not null,
        sequence bigint generated always as identity
      )`);
  }

  /** Returns false, and changes nothing, if the reference is already recorded. */
  async insertRecord({
    reference,
    kind,
    request,
    result,
  }: RailRecord<RailRecord['result'], object>): Promise<boolean> {
    const { rowCount } = await this.pool.query(
      'insert into fake_rail.records values ($1, $2, $3, $4) on conflict do nothing',
      [reference, kind, request, result],
    );
    return rowCount === 1;
  }

  /** Replaces the result if its status is `expectedStatus`, and returns whether it did. */
  async updateResult(
    reference: string,
    expectedStatus: string,
    result: RailRecord['result'],
  ): Promise<boolean> {
    const { rowCount } = await this.pool.query(
      `update fake_rail.records set result = $3 where reference = $1 and result->>'status' = $2`,
      [reference, expectedStatus, result],
    );
    return rowCount === 1;
  }

  async findRecord<Result, Request = Money>(
    reference: string,
  ): Promise<RailRecord<Result, Request> | undefined> {
    const { rows } = await this.pool.query<RailRecord<Result, Request>>(
      'select * from fake_rail.records where reference = $1',
      [reference],
    );
    return rows[0];
  }

  /** Returns the newest records of `kind`, newest first. */
  async listRecords(kind: RecordKind, limit = 100): Promise<RailRecord[]> {
    const { rows } = await this.pool.query<RailRecord>(
      'select * from fake_rail.records where kind = $1 order by sequence desc limit $2',
      [kind, limit],
    );
    return rows;
  }
}
