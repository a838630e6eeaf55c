// The sheet in which the user chooses a buddy.

import { Sheet, type SheetVisibility } from '../common/Sheet';
import { BuddyGrid } from './BuddyGrid';

export function BuddyPickerSheet(visibility: SheetVisibility) {
  return (
    <Sheet title="Choose your buddy" {...visibility}>
      <BuddyGrid />
    </Sheet>
  );
}
