// The words, icons and colours for a tool run's status.

import type { ToolStatus } from '@nodkin/shared';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleX from 'lucide-react-native/icons/circle-x';

import type { StatusAppearance } from '../sessionLabels';

export const TOOL_STATUS_APPEARANCES = {
  running: { label: 'Running', icon: CircleDashed, color: 'warning' },
  ok: { label: 'Done', icon: CircleCheck, color: 'success' },
  failed: { label: 'Failed', icon: CircleX, color: 'danger' },
} as const satisfies Record<ToolStatus, StatusAppearance>;
