// A card of short statements, each with an icon.

import type { LucideIcon } from 'lucide-react-native';

import { IconTile } from '../common/IconTile';
import { Row } from '../common/Row';
import { Section } from '../common/Section';

interface Props {
  title?: string;
  facts: readonly { icon: LucideIcon; title: string; detail: string }[];
}

export function FactList({ title, facts }: Props) {
  return (
    <Section title={title}>
      {facts.map(fact => (
        <Row
          key={fact.title}
          title={fact.title}
          subtitle={fact.detail}
          leading={<IconTile icon={fact.icon} />}
        />
      ))}
    </Section>
  );
}
