// The modes' names as users see them.

import type { Mode } from '../../config/settings';

export const MODE_LABELS = {
  auto: 'Auto',
  standby: 'StandBy',
  drive: 'Drive',
  code: 'Code',
} as const satisfies Record<Mode, string>;
