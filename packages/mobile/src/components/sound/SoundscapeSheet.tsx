// SCAFFOLD
export function SoundscapeSheet(_props: {
  isOpen: boolean;
  onClose: () => void;
}) {
  return null;
}
