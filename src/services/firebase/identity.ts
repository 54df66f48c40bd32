import { Failure, type FailureKind } from '@/domain/failure';

export interface Identity {
  uid: string;
  /** Null for an anonymous sign-in. */
  email: string | null;
}

export interface Credentials {
  email: string;
  password: string;
}

/** The one sign-in that this device holds. Calls fail with an `AuthFailure`. */
export interface Identities {
  current(): Identity | null;
  /** Asks Firebase whether the sign-in is still good. */
  verify(): Promise<void>;
  signInAnonymously(): Promise<Identity>;
  /** Keeps the uid of an anonymous sign-in, if there is one. */
  register(credentials: Credentials): Promise<Identity>;
  signIn(credentials: Credentials): Promise<Identity>;
  confirmPassword(password: string): Promise<void>;
  sendPasswordReset(email: string): Promise<void>;
  signOut(): Promise<void>;
  deleteIdentity(): Promise<void>;
}

const PROBLEMS = {
  // The SDK has one code for no connection, a time-out and a reply that is not JSON.
  offline: ['offline', 'You are offline, or the sign-in service is not answering. Try again later'],
  'wrong-password': ['invalid', 'Wrong password or unknown email'],
  'email-in-use': ['invalid', 'Email in use. Sign in, or use another address'],
  'bad-email': ['invalid', 'Enter an email address, such as name@example.com'],
  'weak-password': ['invalid', 'That password is too easy to guess. Choose another'],
  throttled: ['throttled', 'Too many attempts. Wait a few minutes and try again'],
  stale: ['refused', 'Sign in again to do this'],
  lapsed: ['refused', 'This sign-in is no longer valid'],
  disabled: ['refused', 'This account has been disabled'],
  'not-set-up': ['refused', 'The Firebase project of this build is not set up for accounts'],
  server: ['server', 'The sign-in service is having trouble, try again later'],
} as const satisfies Record<string, [FailureKind, string]>;

export type AuthProblem = keyof typeof PROBLEMS;

export class AuthFailure extends Failure {
  readonly problem: AuthProblem;

  constructor(problem: AuthProblem) {
    const [kind, message] = PROBLEMS[problem];
    super(kind, { message });
    this.problem = problem;
  }
}

export function isProblem(error: unknown, ...problems: AuthProblem[]): boolean {
  return error instanceof AuthFailure && problems.includes(error.problem);
}

/** The account was removed or disabled, or its password was changed elsewhere. */
export function isLapse(error: unknown): boolean {
  return isProblem(error, 'lapsed', 'disabled');
}
