import { useTranslation } from '@/i18n/words';
import { Icon, radius, Row, size, Tap, Text, usePalette } from '@/ui';

interface Props {
  done: boolean[];
  at: number;
  onChange(at: number): void;
  labels?: 'record.partStone' | 'checks.questionStone';
}

/** A stone for each part or question: the current one lit, and those that are done ticked. */
export function PartStones({ done, at, onChange, labels = 'record.partStone' }: Props) {
  const { t } = useTranslation();
  const { tones } = usePalette();
  const shape = {
    width: size.touch,
    height: size.touch,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  } as const;
  return (
    <Row gap="xs" wrap role="tablist">
      {done.map((isDone, index) => {
        const { soft, strong } = tones[isDone ? 'good' : 'backTranslation'];
        const [backgroundColor, color] = index === at ? [strong, soft] : [soft, strong];
        const label = t(`${labels}.${isDone ? 'done' : 'open'}`, { number: index + 1 });
        return (
          <Tap
            key={index}
            role="tab"
            aria-selected={index === at}
            label={label}
            onPress={() => onChange(index)}
            style={[shape, { backgroundColor }]}
          >
            {isDone ? (
              <Icon name="check" color={color} />
            ) : (
              <Text variant="label" color={color}>
                {index + 1}
              </Text>
            )}
          </Tap>
        );
      })}
    </Row>
  );
}
