import type { Check } from '@obt/rules';
import type { PassageView } from '@obt/sync';
import { useTranslation } from '@/i18n/words';
import { Responses, responsesOf } from '@/shared/notes/Responses';
import { Column, Icon, Row, Text, usePalette } from '@/ui';

/** Each question that was answered, with every listener's answer, tapped, typed or spoken; then any transcript. */
export function Answers({ view, check }: { view: PassageView; check: Check }) {
  const { t } = useTranslation();
  const { tones } = usePalette();
  const everyones = [check.answers, ...(check.moreAnswers ?? [])];
  const transcript = responsesOf(view, check.id, ({ transcriptOf }) => transcriptOf !== undefined).sort(
    (a, b) => (a.about?.transcriptOf ?? 0) - (b.about?.transcriptOf ?? 0),
  );
  return (
    <>
      {check.questions.map(({ id, text }) => {
        const given = everyones.flatMap((answers) => (Object.hasOwn(answers, id) ? [answers[id]] : []));
        const spoken = responsesOf(view, check.id, ({ questionId }) => questionId === id);
        if (given.length + spoken.length === 0) return null;
        return (
          <Column key={id} gap="xs" role="group" aria-label={text}>
            <Row gap="s">
              <Text variant="detail" quiet style={{ flexGrow: 1 }}>
                {text}
              </Text>
              {[true, false].map((side) => {
                const count = given.filter((answer) => answer === side).length;
                const color = tones[side ? 'good' : 'danger'].strong;
                const word = t(side ? 'checks.yes' : 'checks.no');
                return (
                  count > 0 && (
                    <Row key={word} gap="xs" style={{ flexShrink: 0 }}>
                      <Icon name={side ? 'approve' : 'no'} color={color} />
                      <Text variant="tag" color={color}>
                        {everyones.length > 1 ? `${word} ${count}` : word}
                      </Text>
                    </Row>
                  )
                );
              })}
            </Row>
            {given.map(
              (answer, index) =>
                typeof answer === 'string' && (
                  <Text key={index} selectable>
                    {answer}
                  </Text>
                ),
            )}
            <Responses view={view} responses={spoken} />
          </Column>
        );
      })}
      {transcript.length > 0 && (
        <Column gap="xs">
          <Text variant="detail" quiet>
            {t('checks.transcript')}
          </Text>
          <Responses view={view} responses={transcript} />
        </Column>
      )}
    </>
  );
}
