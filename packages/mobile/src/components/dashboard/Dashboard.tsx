// SCAFFOLD
export function Dashboard(_props: { isVisible: boolean }) {
  return null;
}
