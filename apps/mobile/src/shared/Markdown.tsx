import { textDirection } from '@obt/scripture';
import { Lexer, type MarkedToken, type Token } from 'marked';
import { useMemo, useState, type ReactNode } from 'react';
import { Text as Span } from 'react-native';
import { useTranslation } from '@/i18n/words';
import { Button, Column, Row, space, Text, type as typeStyles, usePalette } from '@/ui';
import { directionOf } from './direction';

/** Everything becomes plain text elements: HTML shows as typed, and links and pictures as their words, so nothing runs or is fetched. */

const FIRST_CHARACTERS = 2_500;
const BOLD = { fontFamily: typeStyles.label.fontFamily };

export function Markdown({ text }: { text: string }) {
  const { t } = useTranslation();
  const [wanted, setWanted] = useState(FIRST_CHARACTERS);
  // A chapter's notes run to a hundred screens, so only what is shown is read.
  const end = text.indexOf('\n', wanted);
  const tokens = useMemo(() => Lexer.lex(end < 0 ? text : text.slice(0, end), { gfm: false }), [text, end]);
  return (
    <Column>
      <Blocks tokens={tokens} />
      {end >= 0 && (
        <Button kind="bare" icon="down" label={t('common.showMore')} onPress={() => setWanted(3 * wanted)} />
      )}
    </Column>
  );
}

function Blocks({ tokens }: { tokens: Token[] }) {
  return (tokens as MarkedToken[]).map((token, index) => <Block key={index} token={token} />);
}

function Block({ token }: { token: MarkedToken }) {
  const { line } = usePalette();
  const direction = textDirection(token.raw);
  switch (token.type) {
    case 'space':
    case 'hr':
      return null;
    case 'heading':
      return (
        <Text variant="label" role="heading" style={[{ marginTop: space.s }, directionOf(token.text)]}>
          {inline(token.tokens)}
        </Text>
      );
    case 'list':
      return token.items.map((item, index) => (
        <Row
          key={index}
          gap="s"
          style={{ alignItems: 'flex-start', flexDirection: direction === 'rtl' ? 'row-reverse' : 'row' }}
        >
          <Text style={{ flexShrink: 0 }}>{token.ordered ? `${Number(token.start) + index}.` : '•'}</Text>
          <Column gap="xs" grow>
            <Blocks tokens={item.tokens} />
          </Column>
        </Row>
      ));
    case 'blockquote':
      return (
        <Column style={{ borderStartWidth: 4, borderColor: line, paddingStart: space.m }}>
          <Blocks tokens={token.tokens} />
        </Column>
      );
    default:
      return <Text style={directionOf(token.raw)}>{inline([token])}</Text>;
  }
}

const inline = (tokens: Token[]): ReactNode =>
  (tokens as MarkedToken[]).map((token, index) => {
    if (token.type === 'br') return '\n';
    const words = 'tokens' in token && token.tokens ? inline(token.tokens) : 'text' in token ? token.text : token.raw;
    const style = token.type === 'strong' ? BOLD : token.type === 'em' ? ({ fontStyle: 'italic' } as const) : undefined;
    return (
      <Span key={index} style={style}>
        {words}
      </Span>
    );
  });
