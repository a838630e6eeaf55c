// SCAFFOLD
export function FixBadge() {
  return null;
}
