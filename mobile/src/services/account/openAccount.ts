import type { Adapters } from '../../adapters';
import { LocalDatabase } from '../../repositories/LocalDatabase';
import type { Session } from '../../repositories/sessionRepository';
import { startAttachmentService, type AttachmentService } from '../attachments/attachmentService';
import {
  startEntitlementService,
  type EntitlementService,
} from '../entitlement/entitlementService';
import { deleteAllExports, deleteExpiredExports } from '../exports/exportStaging';
import { runSync } from '../sync/runSync';
import { SyncScheduler } from '../sync/SyncScheduler';

/** A signed-in account: its data on this device and the services that run in the background. */
export interface Account {
  /** Replaced when the same user signs in again. */
  session: Session;
  readonly database: LocalDatabase;
  readonly sync: SyncScheduler;
  readonly attachments: AttachmentService;
  readonly entitlement: EntitlementService;
  close(): Promise<void>;
  /** Call it after `close`. */
  eraseLocalData(): Promise<void>;
}

export async function openAccount(adapters: Adapters, session: Session): Promise<Account> {
  const { apiClient, networkMonitor, foregroundMonitor } = adapters;
  const { userId, trialStartedAt } = session;
  const getToken = () => account.session.token;

  const storage = adapters.openStorage(`account-${userId}`);
  const database = await LocalDatabase.open(storage);
  const sync = new SyncScheduler({
    recordStore: database.store,
    networkMonitor,
    foregroundMonitor,
    runSync: (signal) =>
      runSync({
        database,
        pushOps: (request) => apiClient.pushOps({ token: getToken(), signal }, request),
        pullChanges: (since) => apiClient.pullChanges({ token: getToken(), signal }, since),
      }),
  });
  const entitlement = await startEntitlementService({ adapters, trialStartedAt });
  const attachments = startAttachmentService({ adapters, database, sync, userId, getToken });

  const account: Account = {
    session,
    database,
    sync,
    attachments,
    entitlement,
    async close() {
      entitlement.stopUpdates();
      await Promise.all([sync.stop(), attachments.stopOperations()]);
    },
    async eraseLocalData() {
      await Promise.all([
        storage.clear(),
        attachments.deleteAllFiles(),
        deleteAllExports(adapters.cacheFiles),
      ]);
    },
  };
  sync.start();
  void deleteExpiredExports(adapters.cacheFiles);
  return account;
}
