import type { ServerProcess } from '@mastrino/server/testing';
import {
  restoreBackup,
  setUpDatabase,
  setUpDirectory,
  setUpServerProcess,
  TestClient,
  type ServerData,
} from '@mastrino/server/testing/harness';
import { createApiClient, type ApiClient } from '../services/api/apiClient';
import type { SyncEndpoint } from './SimulatedDevice';

/** The production server in a process of its own, on PostgreSQL and a media directory. */
export class DeployedServer {
  /** The app's HTTP client, which follows `url` across restarts. */
  readonly syncClient: Pick<ApiClient, 'pushOps' | 'pullChanges'> = {
    pushOps: (context, request) => createApiClient(this.url).pushOps(context, request),
    pullChanges: (context, since) => createApiClient(this.url).pullChanges(context, since),
  };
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

  async createAccount(): Promise<SyncEndpoint> {
    const { token } = (await new TestClient(this.url).createAccount()).session;
    return {
      pushOps: (request) => this.syncClient.pushOps({ token }, request),
      pullChanges: (since) => this.syncClient.pullChanges({ token }, since),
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
