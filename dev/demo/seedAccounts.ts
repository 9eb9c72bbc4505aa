import {
  MAX_OPS_PER_PUSH,
  type Attachment,
  type Credentials,
  type RecordChange,
  type SessionResponse,
} from '@mastrino/core';
import { createApiClient } from '@mastrino/mobile/src/services/api/apiClient';
import axios from 'axios';
import { chunk } from 'es-toolkit/array';

/** Stores `changes` in an account, as another device would. */
export async function pushRecords(
  serverUrl: string,
  token: string,
  changes: RecordChange[],
): Promise<void> {
  const apiClient = createApiClient(serverUrl);
  for (const batch of chunk(changes, MAX_OPS_PER_PUSH)) {
    const ops = batch.map((change) => ({ ...change, id: change.record.id, op: 'upsert' as const }));
    const { rejectedOps } = await apiClient.pushOps({ token }, { ops });
    if (rejectedOps.length > 0)
      throw new Error(`The server rejected ${JSON.stringify(rejectedOps)}`);
  }
}

export async function uploadAttachment(
  serverUrl: string,
  token: string,
  { record, content }: { record: Attachment; content: Buffer },
): Promise<void> {
  await pushRecords(serverUrl, token, [{ entity: 'attachment', record }]);
  await axios.put(`${serverUrl}/media/${record.id}`, content, {
    headers: { Authorization: `Bearer ${token}`, 'Content-Type': record.mime },
  });
}

export async function createSeededAccount(
  serverUrl: string,
  credentials: Credentials,
  changes: RecordChange[],
): Promise<SessionResponse> {
  const session = await createApiClient(serverUrl).createAccount(credentials);
  await pushRecords(serverUrl, session.token, changes);
  return session;
}
