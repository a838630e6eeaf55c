// Code mode, paired with the dev bridge, with two agents that keep working.
// `&screen=Agents`, `Pairing` or `Conversation` opens that screen over Home.

import type { Root } from 'react-dom/client';
import { z } from 'zod';

import { callControl, pairWithDevBridge } from '../../agents/controlClient';
import { launchApp } from '../launchApp';
import { parseQuery } from '../parseQuery';

const querySchema = z.object({
  screen: z.enum(['Agents', 'Pairing', 'Conversation']).optional(),
});

export async function mountScene(root: Root): Promise<void> {
  const { screen } = parseQuery(querySchema);
  const { sessionIds } = await callControl('startWorkingAgents');
  const params = { sessionId: sessionIds[0] };
  const { runtime } = await launchApp(root, {
    settings: { mode: 'code' },
    initialNavigationState: screen && {
      routes: [{ name: 'Home' }, { name: screen, params }],
    },
  });
  await pairWithDevBridge(runtime);
}
