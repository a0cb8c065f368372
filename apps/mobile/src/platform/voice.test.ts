import { Platform } from 'react-native';
import { engine, spoken } from '../../jest/expo-speech';
import { voice } from './voice';

test("it is heard with the silent switch on, in the phone's ordinary offline voice", async () => {
  expect(await voice.say('Karibu', 'sw')).toBe(true);
  expect(spoken).toEqual([{ text: 'Karibu', voice: Platform.OS === 'android' ? 'sw-ke-x-local' : 'chosen' }]);
});

test('nothing is said after a stop that came while the engine was starting', async () => {
  const before = [...spoken];
  const saying = voice.say('Karibu', 'sw');
  voice.stop();
  expect([await saying, spoken]).toEqual([true, before]);
});

test('it says so when the language has no voice, or the engine fails', async () => {
  expect(await voice.say('Bienvenue', 'fr')).toBe(false);
  engine.isBroken = true;
  expect(await voice.say('Karibu', 'sw')).toBe(false);
});
