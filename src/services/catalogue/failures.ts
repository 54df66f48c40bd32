import { Failure } from '@/domain/failure';

const GONE_MESSAGES = {
  creator: 'This creator was removed or does not exist',
  playlist: 'This playlist is private or does not exist',
} as const;

export function gone(what: keyof typeof GONE_MESSAGES): Failure {
  return new Failure('gone', { message: GONE_MESSAGES[what] });
}

export function isGone(error: unknown): boolean {
  return error instanceof Failure && error.kind === 'gone';
}
