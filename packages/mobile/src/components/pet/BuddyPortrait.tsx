import { View } from 'react-native';

import type { BuddyId } from '../../buddies';
import type { ExpressionName } from '../../buddies/expressions';

// SCAFFOLD
export function BuddyPortrait({
  size,
}: {
  size: number;
  expression?: ExpressionName;
  buddyId?: BuddyId;
  hasWheel?: boolean;
}) {
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size,
        backgroundColor: '#F6E7D0',
      }}
    />
  );
}
