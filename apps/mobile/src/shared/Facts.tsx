import { Row, Stone, Text } from '@/ui';

export function Facts({ facts }: { facts: [name: string, value: string][] }) {
  return (
    <Stone>
      {facts.map(([name, value]) => (
        <Row key={name} gap="s" wrap style={{ justifyContent: 'space-between' }}>
          <Text quiet>{name}</Text>
          <Text variant="label" style={{ maxWidth: '100%' }}>
            {value}
          </Text>
        </Row>
      ))}
    </Stone>
  );
}
