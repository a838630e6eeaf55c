// The seconds until a question goes back to the computer, as inline text.

import { useEffect, useState } from 'react';

import { SECOND_MS } from '../../../config/units';
import { useRuntime } from '../../../context/RuntimeContext';
import { AppText } from '../../common/AppText';

interface Props {
  deadlineMs: number;
}

export function Countdown({ deadlineMs }: Props) {
  const { clock } = useRuntime().device;
  const [nowMs, setNowMs] = useState(() => clock.getMonotonicMs());
  useEffect(
    () => clock.setInterval(() => setNowMs(clock.getMonotonicMs()), SECOND_MS),
    [clock]
  );
  const seconds = Math.max(0, Math.ceil((deadlineMs - nowMs) / SECOND_MS));
  return (
    <AppText variant="caption" color="warning">
      Goes back to your computer in {seconds} s.{'\n'}
    </AppText>
  );
}
