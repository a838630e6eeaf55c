// Every expression and clip on all buddies. `&sheet=<group>` shows a contact
// sheet instead, or frame strips with `&buddy=`.

import { BUDDIES, BUDDY_IDS } from '@nodkin/mobile/src/buddies';
import type { Root } from 'react-dom/client';
import { z } from 'zod';

import { GROUP_NAMES } from '../../gallery/catalog';
import { Gallery } from '../../gallery/Gallery';
import { ContactSheet, FrameStrips } from '../../gallery/Sheets';
import { createBrowserAudio } from '../device/browserAudio';
import { parseQuery } from '../parseQuery';

const querySchema = z.object({
  sheet: z.enum(GROUP_NAMES).optional(),
  buddy: z.enum(BUDDY_IDS).optional(),
});

export function mountScene(root: Root): void {
  const { sheet, buddy } = parseQuery(querySchema);
  if (sheet === undefined)
    root.render(<Gallery audio={createBrowserAudio()} />);
  else if (buddy === undefined) root.render(<ContactSheet group={sheet} />);
  else root.render(<FrameStrips group={sheet} buddy={BUDDIES[buddy]} />);
}
