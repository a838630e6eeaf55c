// A card that explains the state of the link, and optionally leads to a fix.

import type { LucideIcon } from 'lucide-react-native';

import { Row } from '../common/Row';
import { Section } from '../common/Section';
import { TintedIcon } from './TintedIcon';

interface Props {
  icon: LucideIcon;
  title: string;
  subtitle: string;
  onPress?: () => void;
}

export function NoticeCard({ icon, ...rowProps }: Props) {
  return (
    <Section>
      <Row
        {...rowProps}
        leading={<TintedIcon icon={icon} color="accentText" />}
      />
    </Section>
  );
}
