import type {
  Credentials,
  ResetCodeRequest,
  ResetPasswordRequest,
  SessionResponse,
} from '@mastrino/core';
import { createStore } from 'zustand/vanilla';
import type { Adapters } from '../../adapters';
import { createSessionRepository } from '../../repositories/sessionRepository';
import { translateApiErrors } from './accountErrors';
import { openAccount, type Account } from './openAccount';

type SessionState =
  | { status: 'opening' }
  | { status: 'signedOut' }
  | { status: 'signedIn'; account: Account }
  | { status: 'failed'; error: unknown };

/** Signs in and out, and owns the open account. Its methods reject with a `UserError`. */
export class SessionManager {
  readonly store = createStore<SessionState>(() => ({ status: 'opening' }));
  private readonly repository;
  private pendingOpen?: Promise<void>;

  constructor(private readonly adapters: Adapters) {
    this.repository = createSessionRepository(adapters);
  }

  /** Opens the account that was signed in last, without waiting for the network. */
  openStoredSession(): Promise<void> {
    // Two databases on one storage would overwrite each other's rows.
    this.pendingOpen ??= this.loadSession().finally(() => (this.pendingOpen = undefined));
    return this.pendingOpen;
  }

  async signIn(credentials: Credentials): Promise<void> {
    const response = await translateApiErrors(this.adapters.apiClient.signIn(credentials), {
      offline: this.getAccount() ? 'account.offline' : 'account.signInOffline',
      fallback: 'account.signInFailed',
    });
    await this.startSession(credentials.email, response);
  }

  async createAccount(credentials: Credentials): Promise<void> {
    await this.startSession(
      credentials.email,
      await translateApiErrors(this.adapters.apiClient.createAccount(credentials)),
    );
  }

  async requestResetCode(request: ResetCodeRequest): Promise<void> {
    await translateApiErrors(this.adapters.apiClient.requestResetCode(request));
  }

  async resetPassword(request: ResetPasswordRequest): Promise<void> {
    await this.startSession(
      request.email,
      await translateApiErrors(this.adapters.apiClient.resetPassword(request)),
    );
  }

  /** Keeps the account's data on the device, pending changes included. */
  async signOut({ session }: Account): Promise<void> {
    await this.endSession();
    // Offline the token cannot be revoked; it is gone from the device and expires unused.
    this.adapters.apiClient.signOut({ token: session.token }).catch(() => undefined);
  }

  async deleteAccount(account: Account, password: string): Promise<void> {
    await translateApiErrors(
      this.adapters.apiClient.deleteAccount({ token: account.session.token }, password),
    );
    await this.endSession();
    await account.eraseLocalData();
  }

  async closeAccount(): Promise<void> {
    await this.getAccount()?.close();
  }

  private async loadSession(): Promise<void> {
    try {
      const session = await this.repository.readSession();
      this.setState(
        session
          ? { status: 'signedIn', account: await openAccount(this.adapters, session) }
          : { status: 'signedOut' },
      );
    } catch (error) {
      this.setState({ status: 'failed', error });
    }
  }

  private async startSession(email: string, response: SessionResponse): Promise<void> {
    const session = { ...response, email };
    await this.repository.writeSession(session);

    const account = this.getAccount();
    if (account?.session.userId === session.userId) {
      account.session = session;
      void account.sync.syncNow();
    } else {
      await this.closeAccount();
      await this.openStoredSession();
    }
  }

  private async endSession(): Promise<void> {
    await this.repository.deleteSession();
    await this.closeAccount();
    this.setState({ status: 'signedOut' });
  }

  private getAccount(): Account | undefined {
    const state = this.store.getState();
    return state.status === 'signedIn' ? state.account : undefined;
  }

  private setState(state: SessionState): void {
    this.store.setState(state, true);
  }
}
