import type { ServerProcess } from '@mastrino/server/testing';
import {
  restoreBackup,
  setUpDatabase,
  setUpDirectory,
  setUpServerProcess,
  TestClient,
  type ServerData,
} from '@mastrino/server/testing/harness';
import { createApiClient } from '../services/api/apiClient';
import type { SyncEndpoint } from './SimulatedDevice';

/** The production server in a process of its own, on PostgreSQL and a media directory. */
export class DeployedServer {
  private process!: ServerProcess;

  private constructor(public data: ServerData) {}

  static async create(): Promise<DeployedServer> {
    const server = new DeployedServer({
      database: await setUpDatabase(),
      mediaDirectory: await setUpDirectory(),
    });
    await server.startProcess();
    return server;
  }

  /** Changes with each start. */
  get url(): string {
    return this.process.url;
  }

  /** A new account, reached through the app's HTTP client. */
  async createAccount(): Promise<SyncEndpoint & { token: string }> {
    const { token } = (await new TestClient(this.url).createAccount()).session;
    return {
      token,
      pushOps: (request) => createApiClient(this.url).pushOps({ token }, request),
      pullChanges: (since) => createApiClient(this.url).pullChanges({ token }, since),
    };
  }

  async killAndRestartProcess(): Promise<void> {
    await this.process.stop('SIGKILL');
    await this.startProcess();
  }

  async restoreBackup(backupDirectory: string): Promise<void> {
    await this.process.stop();
    this.data = await restoreBackup(backupDirectory);
    await this.startProcess();
  }

  private async startProcess(): Promise<void> {
    this.process = await setUpServerProcess({
      DATABASE_URL: this.data.database.url,
      MEDIA_DIRECTORY: this.data.mediaDirectory,
    });
  }
}
