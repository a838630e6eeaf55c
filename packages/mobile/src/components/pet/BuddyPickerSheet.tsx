// SCAFFOLD
export function BuddyPickerSheet(_props: {
  isOpen: boolean;
  onClose: () => void;
}) {
  return null;
}
