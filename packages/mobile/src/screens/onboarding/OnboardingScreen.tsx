// SCAFFOLD
export function OnboardingScreen() {
  return null;
}
