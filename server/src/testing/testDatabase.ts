import { randomBytes } from 'node:crypto';
import { Client, type QueryResultRow } from 'pg';
import { migrateDatabase } from '../database/migrate';

const ADMIN_URL =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/postgres';

export interface TestDatabase {
  url: string;
  /** Runs SQL on a connection of its own, and resolves to the rows. */
  query<Row extends QueryResultRow>(sql: string, values?: unknown[]): Promise<Row[]>;
  /** Runs `sql` in a transaction that stays open. Resolves to the function that ends it. */
  acquireLock(sql: string): Promise<() => Promise<void>>;
  hasBlockedQuery(): Promise<boolean>;
  /** Ends every connection to the database, as a restart of PostgreSQL does. */
  terminateConnections(): Promise<void>;
  drop(): Promise<void>;
}

async function runQuery<Row extends QueryResultRow>(url: string, sql: string, values?: unknown[]) {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: 30_000 });
  await client.connect().catch((cause: NodeJS.ErrnoException) => {
    throw new Error(
      `The tests need PostgreSQL, but connecting to ${client.host}:${client.port} failed ` +
        `(${cause.message || cause.code}). Start it, or set DATABASE_URL to a server on which ` +
        'the user may create databases.',
    );
  });
  try {
    return (await client.query<Row>(sql, values)).rows;
  } finally {
    await client.end();
  }
}

/** Creates a database without tables on the server at DATABASE_URL. */
export async function createEmptyDatabase(): Promise<TestDatabase> {
  const name = `mastrino_test_${randomBytes(8).toString('hex')}`;
  const url = ADMIN_URL.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
  await runQuery(ADMIN_URL, `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`);

  return {
    url,
    query: (sql, values) => runQuery(url, sql, values),
    async acquireLock(sql) {
      // `terminateConnections` ends this connection too.
      const client = new Client(url).on('error', () => {});
      await client.connect();
      await client.query(`BEGIN; ${sql}`);
      return () => client.end();
    },
    async hasBlockedQuery() {
      const sql = "SELECT FROM pg_stat_activity WHERE datname = $1 AND wait_event_type = 'Lock'";
      return (await runQuery(ADMIN_URL, sql, [name])).length > 0;
    },
    async terminateConnections() {
      const sql = `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
                   WHERE datname = $1 AND backend_type = 'client backend'`;
      await runQuery(ADMIN_URL, sql, [name]);
    },
    async drop() {
      await runQuery(ADMIN_URL, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
    },
  };
}

/** Creates and migrates a database on the server at DATABASE_URL. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const database = await createEmptyDatabase();
  try {
    await migrateDatabase(database.url);
    return database;
  } catch (error) {
    await database.drop();
    throw error;
  }
}
