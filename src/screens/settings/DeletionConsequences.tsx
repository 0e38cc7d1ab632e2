import type { ReactNode } from 'react';
import { Card, Icon, Row, Stack, Text } from '../../components/ui';
import type { IconName } from '../../types/icons';

export interface Consequence {
  icon: IconName;
  text: string;
}

export function DeletionConsequences({ consequences }: { consequences: Consequence[] }): ReactNode {
  return (
    <Card title="What happens">
      {consequences.map(({ icon, text }) => (
        <Row key={text} align="flex-start">
          <Icon name={icon} size={20} color="textSubtle" />
          <Stack flex={1}>
            <Text>{text}</Text>
          </Stack>
        </Row>
      ))}
    </Card>
  );
}
