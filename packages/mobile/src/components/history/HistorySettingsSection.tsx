// The History section of Settings: retention, sync, and their errors.

import Cloud from 'lucide-react-native/icons/cloud';

import { useRuntime } from '../../context/RuntimeContext';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { SyncErrorCode, SyncStatus } from '../../services/sync/types';
import {
  selectStorageErrorCode,
  selectSyncStatus,
} from '../../store/history/historySlice';
import { STORAGE_MESSAGES } from '../../store/history/storageMessages';
import { updateSettings } from '../../store/settings/settingsSlice';
import { IconTile } from '../common/IconTile';
import { Section } from '../common/Section';
import { SwitchRow } from '../common/SwitchRow';
import { ErrorText } from './ErrorText';
import { formatDateTime } from './historyText';
import { RetentionRow } from './RetentionRow';

const SYNC_DESCRIPTION =
  'Sync copies finished sessions to your private iCloud, for your other devices: project names, prompts, replies and tool runs. Never location, motion or pairings.';
const UNSUPPORTED_DESCRIPTION =
  'This phone has no private cloud that works without an extra account, so history stays here.';

const SYNC_MESSAGES = {
  signedOut:
    'Sync is unavailable. Sign in to iCloud, and turn on iCloud Drive for Nodkin.',
  full: 'Sync has stopped because your storage is full. Free up some space in iCloud.',
  unavailable: 'Sync is unavailable, as iCloud cannot be reached.',
  unreadable:
    'Some history in iCloud could not be read. Updating Nodkin may help.',
  storage: 'Sync has stopped until history can be saved again.',
} as const satisfies Record<SyncErrorCode, string>;

function describeSyncError(errorCode: SyncErrorCode): string {
  return errorCode === 'storage'
    ? SYNC_MESSAGES.storage
    : `${SYNC_MESSAGES[errorCode]} History is still saved on this phone.`;
}

function describeSyncProgress(status: SyncStatus, nowMs: number) {
  switch (status.phase) {
    case 'syncing':
      return 'Syncing…';
    case 'downloading':
      return 'Downloading history from iCloud…';
    case 'synced':
      return `Synced ${formatDateTime(status.syncedAt, nowMs)}`;
    default:
      return undefined;
  }
}

export function HistorySettingsSection() {
  const { device, services } = useRuntime();
  const dispatch = useAppDispatch();
  const isSyncEnabled = useAppSelector(state => state.settings.syncEnabled);
  const syncStatus = useAppSelector(selectSyncStatus);
  const storageErrorCode = useAppSelector(selectStorageErrorCode);
  const hasCloud = services.history.sync !== null;
  const progress = describeSyncProgress(syncStatus, device.clock.getEpochMs());
  return (
    <Section
      title="History"
      footer={hasCloud ? SYNC_DESCRIPTION : UNSUPPORTED_DESCRIPTION}
    >
      {storageErrorCode && (
        <ErrorText>{STORAGE_MESSAGES[storageErrorCode]}</ErrorText>
      )}
      <RetentionRow />
      <SwitchRow
        title="Cloud sync"
        subtitle={hasCloud ? progress : 'Not available on this phone'}
        leading={<IconTile icon={Cloud} />}
        value={hasCloud && isSyncEnabled}
        disabled={!hasCloud}
        onChange={syncEnabled => dispatch(updateSettings({ syncEnabled }))}
      />
      {syncStatus.phase === 'failed' && (
        <ErrorText>{describeSyncError(syncStatus.errorCode)}</ErrorText>
      )}
    </Section>
  );
}
