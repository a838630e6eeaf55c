// SCAFFOLD
export function BuddyGrid() {
  return null;
}
