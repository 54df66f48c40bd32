export { askToRestore, mergeLibrary, saveBackupFile } from './actions';
export { toBackup } from './format';
export { hasLostLibrary } from './recover';
export { RecoveryScreen } from './RecoveryScreen';
export { eraseSnapshots } from './snapshots';
