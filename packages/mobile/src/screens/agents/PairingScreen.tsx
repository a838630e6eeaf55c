// SCAFFOLD
export function PairingScreen() {
  return null;
}
