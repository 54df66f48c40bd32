import { perSession } from '@/core/session';
import { Observable } from '@/domain/emitter';
import type { Failure } from '@/domain/failure';
import type { Found } from './readers/found';

export type ImportState =
  | { step: 'idle' }
  | { step: 'reading' }
  | { step: 'refused'; fileName: string; failure: Failure }
  /** `failure` is why the last try at storing it changed nothing. */
  | { step: 'preview'; fileName: string; found: Found; failure?: Failure }
  | { step: 'storing'; done: number; total: number };

export const IDLE: ImportState = { step: 'idle' };

export const importState = perSession(() => new Observable<ImportState>(IDLE));
