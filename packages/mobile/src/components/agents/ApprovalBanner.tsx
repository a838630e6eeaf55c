// SCAFFOLD
export function ApprovalBanner(_props: {
  openSessionId: string | null;
  onOpenConversation: (sessionId: string) => void;
}) {
  return null;
}
