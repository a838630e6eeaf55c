// SCAFFOLD
export function SoundscapeStatus() {
  return null;
}
