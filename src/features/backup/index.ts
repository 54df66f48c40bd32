export { mergeLibrary, offerRestore, saveBackupFile } from './actions';
export { hasLostLibrary } from './recover';
export { RecoveryScreen } from './RecoveryScreen';
export { eraseSnapshots } from './snapshots';
