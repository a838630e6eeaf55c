// The bridges found on the local network. Choosing one fills in its address.

import Check from 'lucide-react-native/icons/check';
import Laptop from 'lucide-react-native/icons/laptop';

import { useDiscoveredBridges } from '../../../hooks/useDiscoveredBridges';
import { formatEndpoint } from '../../../services/agents/pairingInput';
import { Row } from '../../common/Row';
import { Section } from '../../common/Section';
import { TintedIcon } from '../TintedIcon';

interface Props {
  selectedAddress: string;
  onSelect: (address: string) => void;
}

export function DiscoveredBridges({ selectedAddress, onSelect }: Props) {
  const bridges = useDiscoveredBridges();
  if (bridges.length === 0) return null;
  return (
    <Section title="Found on this Wi-Fi">
      {bridges.map(bridge => {
        const address = formatEndpoint(bridge);
        const icon = address === selectedAddress ? Check : Laptop;
        return (
          <Row
            key={`${bridge.name} ${address}`}
            title={bridge.name}
            subtitle={address}
            leading={<TintedIcon icon={icon} color="accentText" />}
            onPress={() => onSelect(address)}
          />
        );
      })}
    </Section>
  );
}
