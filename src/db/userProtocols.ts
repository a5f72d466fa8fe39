import type { Protocol } from '@/src/domain/protocol';
import type { SqlExecutor } from '@/src/services/database';

export async function readUserProtocols(executor: SqlExecutor): Promise<Protocol[]> {
  const rows = await executor.getRows<{ protocol: string }>(
    "SELECT protocol FROM user_protocols ORDER BY protocol ->> 'name' COLLATE NOCASE, id",
  );
  return rows.map((row) => JSON.parse(row.protocol) as Protocol);
}

export async function upsertUserProtocol(
  transaction: SqlExecutor,
  protocol: Protocol,
): Promise<void> {
  await transaction.run('INSERT OR REPLACE INTO user_protocols (id, protocol) VALUES (?, ?)', [
    protocol.id,
    JSON.stringify(protocol),
  ]);
}

export async function deleteUserProtocol(
  transaction: SqlExecutor,
  protocolId: string,
): Promise<void> {
  await transaction.run('DELETE FROM user_protocols WHERE id = ?', [protocolId]);
}
