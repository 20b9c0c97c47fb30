import type { BackupState } from '../../lib/sync/getBackupState';
import type { Tone } from '../../theme/palettes';
import type { IconName } from '../../ui/Icon';

export const BACKUP_STATE_APPEARANCE: Record<BackupState, { icon: IconName; tone: Tone }> = {
  complete: { icon: 'cloud-done', tone: 'success' },
  syncing: { icon: 'sync', tone: 'primary' },
  offline: { icon: 'cloud-off', tone: 'neutral' },
  imagesPending: { icon: 'cloud-sync', tone: 'primary' },
  imagesSuspended: { icon: 'data-saver-on', tone: 'neutral' },
  imagesLocalOnly: { icon: 'smartphone', tone: 'warning' },
  incomplete: { icon: 'sync-problem', tone: 'warning' },
  failed: { icon: 'sync-problem', tone: 'warning' },
  signInLost: { icon: 'sync-disabled', tone: 'danger' },
  vaultMismatch: { icon: 'sync-disabled', tone: 'danger' },
};
