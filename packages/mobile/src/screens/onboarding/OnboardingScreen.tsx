// First launch: the safety notice, the buddy, location, then motion. The step is
// not stored, so a launch after quitting halfway starts at the notice again.

import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/common/Button';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useAppDispatch } from '../../hooks/useStore';
import { updateSettings } from '../../store/settings/settingsSlice';
import { OnboardingLayout } from './OnboardingLayout';
import { ONBOARDING_STEPS } from './onboardingSteps';
import { StepIndicator } from './StepIndicator';

export function OnboardingScreen() {
  const dispatch = useAppDispatch();
  const [stepIndex, setStepIndex] = useState(0);
  const [isAccepting, setIsAccepting] = useState(false);
  const step = ONBOARDING_STEPS[stepIndex] ?? ONBOARDING_STEPS[0];

  const showPreviousStep = () => setStepIndex(stepIndex - 1);
  useBackHandler(stepIndex > 0, showPreviousStep);

  function showNextStep() {
    if (stepIndex < ONBOARDING_STEPS.length - 1) setStepIndex(stepIndex + 1);
    else dispatch(updateSettings({ onboardingComplete: true }));
  }

  async function acceptStep() {
    setIsAccepting(true);
    await step.onAccept?.(dispatch);
    setIsAccepting(false);
    showNextStep();
  }

  return (
    <OnboardingLayout
      key={stepIndex}
      step={step}
      header={
        <StepIndicator
          stepIndex={stepIndex}
          stepCount={ONBOARDING_STEPS.length}
          onBack={showPreviousStep}
        />
      }
    >
      {step.isSkippable && (
        <Button
          tone="secondary"
          label="Skip"
          disabled={isAccepting}
          onPress={showNextStep}
          style={styles.skip}
        />
      )}
      <Button
        label={step.acceptLabel}
        disabled={isAccepting}
        onPress={() => void acceptStep()}
        style={styles.accept}
      />
    </OnboardingLayout>
  );
}

const styles = StyleSheet.create({
  skip: { flexGrow: 1 },
  accept: { flexGrow: 3 },
});
