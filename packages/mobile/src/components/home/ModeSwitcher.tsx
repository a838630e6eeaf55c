// The four modes. One tap applies and saves a mode.

import { MODES, type Mode } from '../../config/settings';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectMode } from '../../store/modes/modeSelectors';
import { updateSettings } from '../../store/settings/settingsSlice';
import { selectHasLocation } from '../../store/system/systemSlice';
import { SegmentedControl } from '../common/SegmentedControl';
import { MODE_LABELS } from './modeLabels';

interface Props {
  onExplainDrive: () => void;
}

export function ModeSwitcher({ onExplainDrive }: Props) {
  const dispatch = useAppDispatch();
  const currentMode = useAppSelector(selectMode);
  const hasLocation = useAppSelector(selectHasLocation);
  const isUnavailable = (mode: Mode) => mode === 'drive' && !hasLocation;

  function handleChange(mode: Mode) {
    if (isUnavailable(mode)) onExplainDrive();
    else dispatch(updateSettings({ mode }));
  }

  return (
    <SegmentedControl
      label="Mode"
      size="compact"
      options={MODES.map(mode => ({
        value: mode,
        label: MODE_LABELS[mode],
        isUnavailable: isUnavailable(mode),
      }))}
      value={currentMode}
      onChange={handleChange}
    />
  );
}
