// Pairs the phone with the bridge on a computer.

import { PairingForm } from '../../components/agents/hosts/PairingForm';
import { SetupSteps } from '../../components/agents/hosts/SetupSteps';
import { LinkNotice } from '../../components/agents/LinkNotice';
import { Screen } from '../../components/common/Screen';
import type { ScreenProps } from '../../navigation/routes';

export function PairingScreen({ navigation }: ScreenProps<'Pairing'>) {
  function handlePaired() {
    if (navigation.isFocused()) navigation.popTo('Agents');
  }

  return (
    <Screen title="Add computer">
      <SetupSteps />
      <LinkNotice />
      <PairingForm onPaired={handlePaired} />
    </Screen>
  );
}
