import type { Prompt } from '@obt/scripture';

/** Spoken to people who may not read, so each names a control by its picture, colour or place. */
export const prompt = {
  start:
    'Ask your leader to show you a square code. Press the button with the square code, and point the camera at it.',
  join: 'Type your name, or ask someone to type it. Then press the orange button.',
  people: 'Press your own picture to begin working.',
  home: 'This is your work. Press the orange button at the bottom to do the next thing.',
  project: 'Press a passage to open it. Press the headphones to hear a whole chapter.',
  study:
    'Press the round play button to hear the passage. Listen until you know it well. Then press the orange button.',
  record:
    'Press the big microphone. When the screen turns red, say the passage, then press the square. Listen to it. If it is good, press the star. Then press the orange arrow to send it.',
  mend: 'Your passage came back with notes. Listen to each note and its place. Press the orange microphone to say that part again. When all are done, press the arrow to send it.',
  edit: 'Play the recording. Press the left mark where a part starts, and the right mark where it ends. Press the scissors to keep only that part, or the microphone to say it again.',
  joinTakes: 'Press the recordings that belong together, in their order. Then press the orange button.',
  verses: 'Press play. Each time you hear a new verse begin, press the orange button.',
  backTranslate:
    'Listen first. Then press the big microphone, and say what you heard in the wider language. Press the orange arrow to go on.',
  question:
    'Press play and listen. If you hear a mistake, press the pin and say what is wrong. Press the loudspeaker to hear the question. Answer with a thumb or with the microphone. Then press the orange arrow.',
  decide:
    'If the recording is good, press the thumb. If something must change, press the microphone and say what. Then press the button with the bent arrow.',
  timeline: 'Here is all that has happened to this passage, the newest first. Press a play button to listen.',
  inPerson: 'Write down where the check was held and who came. Record what people said. Then press the orange button.',
  listen: 'Press the big orange button to hear the passages one after another.',
  sync: 'Your work is safe on this phone. A green cloud means that it has been sent too. When you have a signal, press the orange button.',
  carry:
    'To give your work to a teammate without the internet, press the orange button and send them the file. When they send you a file, press the folder.',
  settings:
    'Here you can let another person use this phone, or change the language. Press the arrow at the top to go back.',
  progress: 'Each colour is one step of the work. Green is finished.',
  members:
    'Press a person to change their roles. To add someone, press the orange button, choose their role, and let them scan the square code.',
  setup:
    'Make a project, then press the orange button to choose your scripture files. You will see what changes before it is saved.',
  export: 'Choose a book, then press what the audio is for. When it is ready, press the orange button to download it.',
  microphone:
    'If hands-free starts by itself or misses your voice, set it by hand, and press the arrows until only your voice rises above the band.',
  general: 'If there is an orange button, press it to go on. Press the arrow at the top to go back.',
} satisfies Record<Prompt | 'start' | 'join' | 'people', string>;

export const help = {
  button: 'Spoken help',
  stop: 'Stop the spoken help',
  noVoice: 'This device has no voice for this language.',
  record: 'Record the spoken help',
  recordText: "Say each of these in the team's own language. Until then, the phone's voice reads them.",
  prompt: 'Help {{number}}',
  recorded: '{{done}} of {{total}} recorded',
  language: 'Language of the spoken help',
  readAloud: 'Read it aloud',
};

export const shortcuts = {
  title: 'Keyboard shortcuts',
  space: 'Space bar',
  play: 'Play or pause, or stop recording',
  seek: 'Back or forward 5 seconds',
  pin: 'Say a note here',
};
