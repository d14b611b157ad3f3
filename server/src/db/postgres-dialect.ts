import {
  OperatorNode,
  PostgresDialect,
  PostgresQueryCompiler,
  PrimitiveValueListNode,
  type BinaryOperationNode,
  type Dialect,
  type PostgresPool,
  type PostgresPoolClient,
  type QueryCompiler,
} from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';

// Counts, sums, money and times all fit a double exactly, but `pg` hands them over as strings.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

/** PostgreSQL's defaults suit spinning disks and long reports: they would scan a table to find a thousand rows. */
const PLANNER_SETTINGS = 'set random_page_cost = 1.1; set jit = off';

export function openPool(url: string, log: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: 10_000,
    // A new connection has to prepare its statements again.
    idleTimeoutMillis: 300_000,
    onConnect: (client) => client.on('error', () => undefined).query(PLANNER_SETTINGS),
  });
  // Without these listeners, a restart of PostgreSQL would end this process. The pool replaces the lost connections.
  return pool.on('error', (error) => log.warn({ reason: error.message }, 'lost an idle database connection'));
}

/** Sends the list of an `in` as one array, so that lists of every length share a prepared statement. */
class Compiler extends PostgresQueryCompiler {
  protected override visitBinaryOperation(node: BinaryOperationNode): void {
    const { leftOperand, operator, rightOperand } = node;
    if (!OperatorNode.is(operator) || operator.operator !== 'in' || !PrimitiveValueListNode.is(rightOperand)) {
      return super.visitBinaryOperation(node);
    }
    this.visitNode(leftOperand);
    this.append(' = any (');
    this.appendValue(rightOperand.values);
    this.append(')');
  }
}

/** Every connection keeps each prepared statement in memory, so bulk inserts, whose text seldom repeats, get none. */
const MAX_PREPARED = { statements: 1000, parameters: 70 };
const RESULT_TYPE_CHANGED = '0A000';

/** Names statements, so that a connection parses and plans each only once. */
function preparing(pool: pg.Pool): PostgresPool {
  const names = new Map<string, string>();
  let named = 0;

  async function query(client: pg.PoolClient, text: string, values: unknown[]): Promise<pg.QueryResult> {
    const isWorthIt = values.length > 0 && values.length <= MAX_PREPARED.parameters && named < MAX_PREPARED.statements;
    if (isWorthIt && !names.has(text)) names.set(text, `toptan${++named}`);
    try {
      return await client.query({ name: names.get(text), text, values });
    } catch (error) {
      // A newer server has added a column, so the statement must be prepared anew.
      if (error instanceof pg.DatabaseError && error.code === RESULT_TYPE_CHANGED) names.delete(text);
      throw error;
    }
  }

  return {
    connect: async () => {
      const client = await pool.connect();
      return { query: query.bind(undefined, client), release: client.release } as unknown as PostgresPoolClient;
    },
    end: () => pool.end(),
  };
}

class PreparingDialect extends PostgresDialect {
  override createQueryCompiler(): QueryCompiler {
    return new Compiler();
  }
}

export const postgresDialect = (pool: pg.Pool): Dialect => new PreparingDialect({ pool: preparing(pool) });
