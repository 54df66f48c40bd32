/** Reasons that belong to one video: trying again, or another route, changes nothing. */
const UNPLAYABLE_MESSAGES = {
  private: 'This video is private',
  removed: 'This video was removed or does not exist',
  blocked: 'This video is blocked in your country',
  'age-restricted': 'This video is age-restricted',
  'members-only': 'This video is for channel members only',
  'premium-only': 'This video is for Music Premium members only',
  'not-started': 'This video has not started yet',
  'not-embeddable': 'The owner does not allow this video to play in other apps',
} as const;

const MESSAGES = {
  ...UNPLAYABLE_MESSAGES,
  offline: 'No connection',
  timeout: 'The service took too long to answer',
  throttled: 'The service is busy, try again in a moment',
  quota: 'Search unavailable, try later',
  'bad-key': 'The API key was not accepted',
  refused: 'YouTube refused the request',
  'off-screen': 'Stopped, because YouTube’s own player plays only while the app is on screen',
  'embed-set-up': 'YouTube’s player did not accept this app',
  gone: 'This no longer exists',
  server: 'The service is having trouble, try again later',
  unreadable: 'The service sent a reply that could not be read',
  'disk-full': 'Storage is full. Nothing was changed. Free some space and try again',
  'damaged-library': 'Your library could not be opened',
  'newer-library': 'A newer version of the app saved this library',
  'open-elsewhere': 'The app is open in another tab',
  invalid: 'That could not be used',
  unexpected: 'Something went wrong',
} as const;

export type UnplayableReason = keyof typeof UNPLAYABLE_MESSAGES;
export type FailureKind = keyof typeof MESSAGES;

/** An expected way to fail. Its message is written for the user. */
export class Failure extends Error {
  readonly kind: FailureKind;

  constructor(kind: FailureKind, options: { message?: string; cause?: unknown } = {}) {
    super(options.message ?? MESSAGES[kind], { cause: options.cause });
    this.name = 'Failure';
    this.kind = kind;
  }
}

export function toFailure(error: unknown, otherwise: FailureKind = 'unexpected'): Failure {
  return error instanceof Failure ? error : new Failure(otherwise, { cause: error });
}

export function isUnplayable(kind: FailureKind): kind is UnplayableReason {
  return kind in UNPLAYABLE_MESSAGES;
}

export function failureMessage(kind: FailureKind): string {
  return MESSAGES[kind];
}
