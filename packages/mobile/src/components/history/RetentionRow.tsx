// Chooses how long history is kept. A shorter period says what it deletes, and asks.

import Archive from 'lucide-react-native/icons/archive';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { RETENTION_OPTIONS_DAYS, type Settings } from '../../config/settings';
import { useRuntime } from '../../context/RuntimeContext';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { showError } from '../../store/notices/noticesSlice';
import { updateSettings } from '../../store/settings/settingsSlice';
import { SPACE } from '../../theme/tokens';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { IconTile } from '../common/IconTile';
import { Row } from '../common/Row';
import { SegmentedControl } from '../common/SegmentedControl';
import { formatSessionCount } from './historyText';

type RetentionDays = Settings['retentionDays'];

interface PendingChange {
  retentionDays: NonNullable<RetentionDays>;
  expiredCount: number;
}

const TITLE = 'Keep finished sessions';
const OPTIONS = [
  ...RETENTION_OPTIONS_DAYS.map(days => ({
    value: days,
    label: `${days} days`,
  })),
  { value: null, label: 'Forever' },
];

function describeChange({ retentionDays, expiredCount }: PendingChange) {
  const title = `Keep only ${retentionDays} days?`;
  const rule = `From now on, sessions are deleted from this phone ${retentionDays} days after they end.`;
  const sessions = formatSessionCount(expiredCount);
  return expiredCount === 0
    ? {
        title,
        message: `No sessions will be deleted now. ${rule}`,
        confirmLabel: `Keep ${retentionDays} days`,
      }
    : {
        title,
        message: `${sessions} will be deleted now, and this cannot be undone. ${rule}`,
        confirmLabel: `Delete ${sessions}`,
      };
}

export function RetentionRow() {
  const { archive } = useRuntime().services.history;
  const dispatch = useAppDispatch();
  const currentDays = useAppSelector(state => state.settings.retentionDays);
  const [pendingChange, setPendingChange] = useState<PendingChange>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function applyRetention(retentionDays: RetentionDays) {
    dispatch(updateSettings({ retentionDays }));
  }

  async function chooseRetention(retentionDays: RetentionDays) {
    if (retentionDays === null || retentionDays >= (currentDays ?? Infinity)) {
      applyRetention(retentionDays);
      return;
    }
    try {
      const expiredCount = await archive.countExpiredSessions(retentionDays);
      setPendingChange({ retentionDays, expiredCount });
      setIsSheetOpen(true);
    } catch {
      dispatch(showError('History could not be read, so nothing was changed.'));
    }
  }

  return (
    <View>
      <Row title={TITLE} leading={<IconTile icon={Archive} />} />
      <View style={styles.control}>
        <SegmentedControl
          label={TITLE}
          size="compact"
          trackColor="fill"
          options={OPTIONS}
          value={currentDays}
          onChange={retentionDays => void chooseRetention(retentionDays)}
        />
      </View>
      {pendingChange && (
        <ConfirmSheet
          {...describeChange(pendingChange)}
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
          onConfirm={() => applyRetention(pendingChange.retentionDays)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.md },
});
