import type { PullResponse, PushResponse, RecordChange, SessionResponse } from '@mastrino/core';
import type { ApiClient } from '@mastrino/mobile/src/services/api/apiClient';
import type { ApiError } from '@mastrino/mobile/src/services/api/ApiError';

/** Responds from its own fields, for tests that need no real server. */
export class FakeApiClient implements ApiClient {
  /** Fails every call while it is set. */
  error?: ApiError;
  session: SessionResponse = { token: 'token-1', userId: 'user-1', trialStartedAt: Date.now() };
  pushResponse: PushResponse = { rejectedOps: [] };
  /** What other devices have pushed. The cursor is an index into it. */
  readonly remoteChanges: RecordChange[] = [];

  createAccount = () => this.sendResponse(this.session);
  signIn = () => this.sendResponse(this.session);
  requestResetCode = () => this.sendResponse(undefined);
  resetPassword = () => this.sendResponse(this.session);
  signOut = () => this.sendResponse(undefined);
  deleteAccount = () => this.sendResponse(undefined);
  pushOps = () => this.sendResponse(this.pushResponse);

  pullChanges = (_context: unknown, since: number): Promise<PullResponse> =>
    this.sendResponse({
      changes: this.remoteChanges.slice(since),
      cursor: this.remoteChanges.length,
      hasMore: false,
      databaseGeneration: 'generation-1',
    });

  private sendResponse<Body>(body: Body): Promise<Body> {
    return this.error ? Promise.reject(this.error) : Promise.resolve(body);
  }
}
