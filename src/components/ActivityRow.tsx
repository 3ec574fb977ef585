import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { IconTile } from './ui/Icon';
import { Column, Row } from './ui/Stack';
import { Text } from './ui/Text';

/** One line of a record's history. */
export function ActivityRow({
  icon,
  title,
  subtitle,
}: {
  icon: LucideIcon;
  title: string;
  subtitle: string;
}): ReactNode {
  return (
    <Row gap="md">
      <IconTile icon={icon} />
      <Column isFlexible>
        <Text variant="value">{title}</Text>
        <Text variant="secondary">{subtitle}</Text>
      </Column>
    </Row>
  );
}
