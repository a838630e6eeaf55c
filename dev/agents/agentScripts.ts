// What the scripted agents say and do. Each script is one turn.

import type { ScriptedAgent } from './scriptedAgent';

export interface AgentScript {
  agentKind: 'claude' | 'codex';
  project: string;
  runTurn: (agent: ScriptedAgent) => Promise<void>;
}

const CART_REPLY = `## Rounding happened too early

Each line was rounded **before** the sum, so the errors added up.

- \`getTotal\` now sums exact amounts
- It rounds once, at the end

\`\`\`ts
return Math.round(sum(lines));
\`\`\`

All 42 cart tests pass.`;

const WEBHOOK_REPLY = `Failed webhooks are now retried:

| Attempt | Delay |
| --- | --- |
| 2 | 1 minute |
| 3 | 10 minutes |

A delivery keeps its id, so a retry is never charged twice.`;

export const CART_SCRIPT: AgentScript = {
  agentKind: 'claude',
  project: 'storefront',
  async runTurn(agent) {
    const file = { file_path: 'src/cart/total.ts' };
    const tests = { command: 'npm test -- cart' };
    agent.session.writePrompt('The cart total is a cent off on some orders.');
    await agent.runTool('Edit', { file_path: 'src/cart/total.test.ts' });
    await agent.runTool('Bash', tests, { hasFailed: true });
    await agent.writeReply('A new test reproduces it with three items.');
    await agent.runTool('Read', file);
    await agent.runTool('Edit', file);
    await agent.runTool('Bash', tests);
    await agent.writeReply(CART_REPLY);
    agent.session.writeTurnEnd();
  },
};

export const WEBHOOK_SCRIPT: AgentScript = {
  agentKind: 'codex',
  project: 'billing-api',
  async runTurn(agent) {
    agent.session.writePrompt('Retry failed invoice webhooks.');
    await agent.runTool('Bash', { command: 'rg deliver_webhook' });
    await agent.runTool('Bash', { command: 'cat billing/webhooks.py' });
    await agent.runTool('Bash', { command: 'ruff format billing' });
    await agent.runTool('Bash', { command: 'pytest tests/test_webhooks.py' });
    await agent.writeReply(WEBHOOK_REPLY);
    agent.session.writeTurnEnd();
  },
};

export const TASK_SCRIPT: AgentScript = {
  agentKind: 'claude',
  project: 'handbook',
  async runTurn(agent) {
    agent.session.writePrompt('Fix the broken link in the README.');
    await agent.runTool('Edit', { file_path: 'README.md' });
    await agent.writeReply(
      'It now points to [the setup guide](docs/setup.md).'
    );
    agent.session.writeTurnEnd();
  },
};

export const FAILURE_SCRIPT: AgentScript = {
  agentKind: 'claude',
  project: 'search',
  async runTurn(agent) {
    agent.session.writePrompt('Speed up the indexer.');
    await agent.runTool('Read', { file_path: 'src/indexer.rs' });
    agent.session.writeApiError();
  },
};

export function createRequestScript(
  agentKind: AgentScript['agentKind']
): AgentScript {
  return {
    agentKind,
    project: 'website',
    async runTurn(agent) {
      agent.session.writePrompt('The build fails. Reinstall the packages.');
      const isAllowed = await agent.requestCommand(
        'rm -rf node_modules && npm ci'
      );
      await agent.writeReply(
        isAllowed
          ? 'The packages are reinstalled, and the build passes.'
          : 'That command was not allowed, so I changed nothing.'
      );
      agent.session.writeTurnEnd();
    },
  };
}
