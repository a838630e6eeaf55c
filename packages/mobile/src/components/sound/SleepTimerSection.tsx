// The sleep timer and Fade with doze, with the time at which the sound stops.

import { StyleSheet, View } from 'react-native';

import { BUDDIES } from '../../buddies';
import { SLEEP_TIMER_OPTIONS_MIN } from '../../config/settings';
import { useSoundscapeText } from '../../hooks/useSoundscapeText';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import {
  selectSettings,
  updateSettings,
} from '../../store/settings/settingsSlice';
import { chooseSleepTimer } from '../../store/sound/soundThunks';
import { SPACE } from '../../theme/tokens';
import { Section } from '../common/Section';
import { SegmentedControl } from '../common/SegmentedControl';
import { SwitchRow } from '../common/SwitchRow';
import { formatStopTime } from './soundscapeText';

const TIMER_OPTIONS = [
  { value: null, label: 'Off' },
  ...SLEEP_TIMER_OPTIONS_MIN.map(value => ({ value, label: `${value} min` })),
];

export function SleepTimerSection() {
  const dispatch = useAppDispatch();
  const { sleepTimerMin, fadeWithDoze, buddyId } =
    useAppSelector(selectSettings);
  const stopTimeText = useSoundscapeText(formatStopTime);
  return (
    <Section title="Sleep timer" footer={stopTimeText}>
      <View style={styles.timer}>
        <SegmentedControl
          label="Sleep timer"
          size="compact"
          options={TIMER_OPTIONS}
          value={sleepTimerMin}
          onChange={minutes => dispatch(chooseSleepTimer(minutes))}
        />
      </View>
      <SwitchRow
        title="Fade with doze"
        subtitle={`Fades out as ${BUDDIES[buddyId].name} falls asleep`}
        value={fadeWithDoze}
        onChange={value => dispatch(updateSettings({ fadeWithDoze: value }))}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  timer: { padding: SPACE.sm },
});
