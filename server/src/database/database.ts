import {
  DatabaseError,
  Pool,
  TypeOverrides,
  types,
  type PoolClient,
  type QueryConfig,
  type QueryResult,
  type QueryResultRow,
} from 'pg';
import type { Logger } from 'pino';
import { ApiError } from '../http/ApiError';

const CONNECTION_TIMEOUT_MS = 10_000;
const QUERY_TIMEOUT_MS = 30_000;
/** SQLSTATE classes: connection, authorization, unknown database, resources, shutdown. */
const UNAVAILABLE_SQLSTATE = /^(08|28|3D|53|57)/;

export interface Queryable {
  query<Row extends QueryResultRow>(
    query: string | QueryConfig,
    values?: unknown[],
  ): Promise<QueryResult<Row>>;
}

export interface Database extends Queryable {
  runTransaction<T>(operation: (transaction: Queryable) => Promise<T>): Promise<T>;
  close(): Promise<void>;
}

export function getOnlyRow<Row extends QueryResultRow>({ rows }: QueryResult<Row>): Row {
  const [row] = rows;
  if (!row || rows.length > 1) throw new Error(`Expected 1 row, received ${rows.length}`);
  return row;
}

function rethrowDriverError(error: unknown): never {
  if (error instanceof DatabaseError && !UNAVAILABLE_SQLSTATE.test(error.code ?? '')) throw error;
  throw new ApiError('serviceUnavailable', 'The database is unavailable', { cause: error });
}

function createQueryable(client: Pool | PoolClient): Queryable {
  return { query: (query, values) => client.query(query, values).catch(rethrowDriverError) };
}

/** Connects on demand, and so recovers by itself after PostgreSQL restarts. */
export function openDatabase(databaseUrl: string, logger: Logger): Database {
  // Every bigint in the schema is a timestamp, cursor or count below 2^53.
  const typeParsers = new TypeOverrides();
  typeParsers.setTypeParser(types.builtins.INT8, Number);

  const pool = new Pool({
    connectionString: databaseUrl,
    application_name: 'mastrino',
    types: typeParsers,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    idle_in_transaction_session_timeout: QUERY_TIMEOUT_MS,
  });
  // An 'error' event without a listener ends the process. The pool listens only to idle clients;
  // a client in use also reports the error through its query.
  pool.on('error', (error) => logger.warn({ err: error }, 'idle database connection lost'));
  pool.on('connect', (client) => client.on('error', () => {}));

  return {
    ...createQueryable(pool),

    async runTransaction(operation) {
      const client = await pool.connect().catch(rethrowDriverError);
      const transaction = createQueryable(client);
      try {
        await transaction.query('BEGIN');
        const result = await operation(transaction);
        await transaction.query('COMMIT');
        client.release();
        return result;
      } catch (error) {
        // Destroying the connection rolls back, and works on one that no longer responds.
        client.release(true);
        throw error;
      }
    },

    close: () => pool.end(),
  };
}
