import type { Step } from '@obt/rules';
import { Fragment } from 'react';
import { View } from 'react-native';
import { Row } from './layout';
import { Pebble } from './Pebble';
import { stageLook, type Stage } from './steps';
import { usePalette } from './theme';
import { radius } from './tokens';

/** A passage's steps as stepping stones: those behind it ticked, the current one large and lit. */
export function StepPath({ steps, current }: { steps: Step[]; current: Stage }) {
  const palette = usePalette();
  const stages: Stage[] = ['record', ...steps, 'final'];
  const reached = current === 'done' ? stages.length : stages.indexOf(current);
  return (
    <Row gap="xs" aria-hidden>
      {stages.map((stage, index) => {
        const trail = index <= reached ? palette.tones.good.vivid : palette.line;
        const look = index < reached ? ({ icon: 'check', tone: 'good' } as const) : stageLook(stage);
        return (
          <Fragment key={stage}>
            {index > 0 && <View style={{ flex: 1, height: 4, borderRadius: radius.pill, backgroundColor: trail }} />}
            <Pebble {...look} size={index === reached ? 54 : 38} lit={index === reached} />
          </Fragment>
        );
      })}
    </Row>
  );
}
