// The address and code fields, and the button that pairs.

import { useEffect, useRef, useState } from 'react';
import { Keyboard, StyleSheet, type TextInput, View } from 'react-native';

import { useRuntime } from '../../../context/RuntimeContext';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import {
  parseEndpoint,
  parsePairingCode,
} from '../../../services/agents/pairingInput';
import { selectIsLinkEnabled } from '../../../store/agents/agentSelectors';
import { pairHost } from '../../../store/agents/hostThunks';
import { openSystemSettings } from '../../../store/system/permissionThunks';
import { SPACE } from '../../../theme/tokens';
import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { TextField } from '../../common/TextField';
import { DiscoveredBridges } from './DiscoveredBridges';
import {
  ADDRESS_ERROR_TEXTS,
  EXAMPLE_ADDRESS,
  INVALID_CODE_TEXT,
  PAIRING_FAILURES,
  type PairingField,
} from './pairingMessages';

interface Props {
  onPaired: () => void;
}

type FieldErrors = Partial<Record<PairingField, string>>;

export function PairingForm({ onPaired }: Props) {
  const dispatch = useAppDispatch();
  const { agents } = useRuntime().services;
  const isLinkEnabled = useAppSelector(selectIsLinkEnabled);
  const codeFieldRef = useRef<TextInput>(null);
  const [addressText, setAddressText] = useState('');
  const [codeText, setCodeText] = useState('');
  const [errors, setErrors] = useState<FieldErrors>({});
  const [isPairing, setIsPairing] = useState(false);

  useEffect(() => () => agents.cancelPairing(), [agents]);

  function handleAddressChange(text: string) {
    setAddressText(text);
    setErrors({ ...errors, address: undefined });
  }

  function handleCodeChange(text: string) {
    setCodeText(text);
    setErrors({ ...errors, code: undefined });
  }

  async function submitForm() {
    const address = parseEndpoint(addressText);
    const code = parsePairingCode(codeText);
    setErrors({
      address:
        'error' in address ? ADDRESS_ERROR_TEXTS[address.error] : undefined,
      code: code === null ? INVALID_CODE_TEXT : undefined,
    });
    if ('error' in address || code === null) return;
    Keyboard.dismiss();
    setIsPairing(true);
    const failure = await dispatch(pairHost(address.endpoint, code));
    setIsPairing(false);
    if (failure === null) return onPaired();
    const { field, text } = PAIRING_FAILURES[failure];
    setErrors({ [field]: text });
  }

  const canSubmit = isLinkEnabled && !isPairing;
  const focusCodeField = () => codeFieldRef.current?.focus();

  function handleSubmit() {
    if (canSubmit) void submitForm();
  }

  return (
    <View style={styles.form}>
      <DiscoveredBridges
        selectedAddress={addressText}
        onSelect={address => {
          handleAddressChange(address);
          focusCodeField();
        }}
      />
      <TextField
        label="Address"
        placeholder={`Such as ${EXAMPLE_ADDRESS}`}
        value={addressText}
        onChangeText={handleAddressChange}
        error={errors.address}
        inputMode="url"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={focusCodeField}
      />
      <TextField
        ref={codeFieldRef}
        label="Pairing code"
        placeholder="6 digits"
        value={codeText}
        onChangeText={handleCodeChange}
        error={errors.code}
        inputMode="numeric"
        enterKeyHint="done"
        onSubmitEditing={handleSubmit}
      />
      {errors.form !== undefined && (
        <AppText color="danger" role="alert" aria-live="polite">
          {errors.form}
        </AppText>
      )}
      {errors.form === PAIRING_FAILURES.permission_denied.text && (
        <Button
          tone="secondary"
          label="Open settings"
          onPress={() => void dispatch(openSystemSettings('localNetwork'))}
        />
      )}
      <Button
        label={isPairing ? 'Pairing…' : 'Pair'}
        disabled={!canSubmit}
        onPress={handleSubmit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACE.lg },
});
