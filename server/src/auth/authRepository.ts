export interface User {
  id: string;
  email: string;
  passwordHash: string;
  trialStartedAt: number;
}

export interface Session {
  tokenHash: string;
  expiresAt: number;
}

export interface ResetCode {
  codeHash: string;
  expiresAt: number;
  remainingAttempts: number;
}

export interface AuthRepository {
  /** Resolves to false if the e-mail address is taken. */
  createUser(user: User): Promise<boolean>;
  findUserByEmail(email: string): Promise<User | undefined>;
  findUserById(userId: string): Promise<User | undefined>;
  /** Deletes all the user's rows, and adds the id to `MediaRepository.listDeletedUserIds`. */
  deleteUser(userId: string): Promise<void>;

  /** Resolves to false if `user.passwordHash` is no longer current, as after a concurrent reset. */
  createSession(user: User, session: Session): Promise<boolean>;
  findSession(tokenHash: string): Promise<(Session & { userId: string }) | undefined>;
  extendSession(session: Session): Promise<void>;
  deleteSession(tokenHash: string): Promise<void>;

  /** Replaces the user's previous code. */
  saveResetCode(userId: string, resetCode: ResetCode): Promise<void>;
  /** Resolves to the code's hash, unless the code is missing, expired or out of attempts. */
  consumeResetAttempt(userId: string, now: number): Promise<string | undefined>;
  /**
   * Atomically deletes the code, sets the password and revokes the user's sessions. Resolves to
   * false if `codeHash` has been redeemed or replaced.
   */
  redeemResetCode(userId: string, codeHash: string, passwordHash: string): Promise<boolean>;

  /** Deletes expired sessions, reset codes and rate limit counters. */
  deleteExpiredRows(now: number): Promise<void>;
}
