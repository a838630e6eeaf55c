// SCAFFOLD
export function AgentPanel(_props: {
  onOpenConversation: (sessionId: string) => void;
  onOpenAgents: () => void;
}) {
  return null;
}
