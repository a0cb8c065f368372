import { useState } from 'react';
import { useTranslation } from '@/i18n/words';
import { Icon, radius, Row, size, space, Tap, Text, usePalette } from '@/ui';

interface Props {
  done: boolean[];
  at: number;
  onChange(at: number): void;
  labels?: 'record.partStone' | 'checks.questionStone';
}

const FIT_ON_ANY_PHONE = 4;

/** One row of stones around the current part or question, which is lit. Those that are done are ticked. */
export function PartStones({ done, at, onChange, labels = 'record.partStone' }: Props) {
  const { t } = useTranslation();
  const { tones } = usePalette();
  const [fitting, setFitting] = useState(FIT_ON_ANY_PHONE);
  const first = Math.max(0, Math.min(at - Math.floor((fitting - 1) / 2), done.length - fitting));
  const shape = {
    width: size.touch,
    height: size.touch,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  } as const;
  return (
    <Row
      gap="xs"
      role="tablist"
      onLayout={({ nativeEvent: { layout } }) =>
        setFitting(Math.max(FIT_ON_ANY_PHONE, Math.floor((layout.width + space.xs) / (size.touch + space.xs))))
      }
    >
      {done.slice(first, first + fitting).map((isDone, offset) => {
        const index = first + offset;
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
