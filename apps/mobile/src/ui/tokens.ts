import { Platform } from 'react-native';

export const light = {
  ground: '#F7F1E6',
  water: '#D5EBE8',
  stone: '#FFFDF8',
  line: '#D9CFBC',
  outline: '#6F8285',
  waveform: '#4F9A9C',
  ink: '#0B2F35',
  quietInk: '#30484D',
  scrim: '#0B2F3599',
  action: '#FF9470',
  onAction: '#0A2226',
  beforeLive: '#0B2F35',
  live: '#7A1410',
  onLive: '#FFF4EE',
  /** Either of `soft` and `strong` may be text on the other. `vivid` is for shapes that must be told apart by colour. */
  tones: {
    river: { soft: '#D5EBE8', strong: '#0B4F57', vivid: '#0B4F57' },
    plain: { soft: '#ECE4D4', strong: '#34474B', vivid: '#6F8285' },
    good: { soft: '#CDEDD3', strong: '#0F4B22', vivid: '#1C8A3F' },
    caution: { soft: '#FCE7B8', strong: '#5A3A00', vivid: '#A87400' },
    danger: { soft: '#FCDFDA', strong: '#82160F', vivid: '#C9372C' },
    record: { soft: '#FCE0B0', strong: '#623800', vivid: '#B86E00' },
    peer: { soft: '#D3E6FA', strong: '#123F73', vivid: '#2472D0' },
    backTranslation: { soft: '#E6DCF7', strong: '#45277F', vivid: '#7F52D6' },
    community: { soft: '#E3EBBE', strong: '#3B4708', vivid: '#72860B' },
    consultant: { soft: '#F8DAE8', strong: '#741A48', vivid: '#C93B85' },
    final: { soft: '#C4ECE8', strong: '#084A4D', vivid: '#0B8A92' },
  },
};

export type Palette = typeof light;
export type ToneName = keyof Palette['tones'];

export const dark: Palette = {
  ...light,
  ground: '#0C1A1D',
  water: '#12343A',
  stone: '#182B2F',
  line: '#2F474C',
  outline: '#86A0A3',
  waveform: '#4F9A9C',
  ink: '#F3EFE6',
  quietInk: '#BDCFCF',
  scrim: '#000000B3',
  tones: {
    river: { soft: '#163E45', strong: '#9ADBD8', vivid: '#9ADBD8' },
    plain: { soft: '#283B3F', strong: '#D2DDDB', vivid: '#A5B6B6' },
    good: { soft: '#153D22', strong: '#A6E5B4', vivid: '#5CCB7B' },
    caution: { soft: '#42310A', strong: '#F9D78C', vivid: '#F2C14E' },
    danger: { soft: '#4F1814', strong: '#FFC2B8', vivid: '#FF8F80' },
    record: { soft: '#472E08', strong: '#FBD08A', vivid: '#F5B041' },
    peer: { soft: '#153454', strong: '#B3D6FB', vivid: '#6DB3F8' },
    backTranslation: { soft: '#352459', strong: '#D8C6FA', vivid: '#B497F5' },
    community: { soft: '#303A0E', strong: '#D3E393', vivid: '#B5CC4A' },
    consultant: { soft: '#4D1834', strong: '#F9C0DB', vivid: '#F48FBF' },
    final: { soft: '#0E3D3F', strong: '#98E6DF', vivid: '#45CFC6' },
  },
};

/** A QR code must be dark on light in either theme, or cameras miss it. */
export const qrColors = { dark: '#000000', light: '#FFFFFF' };

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 40 };
export const radius = { field: 18, stone: 24, pill: 999 };
export const size = { icon: 26, smallIcon: 20, touch: 56, record: 96, column: 720 };

/** A phone falls back by itself for letters that the typeface lacks. A browser must be told to what. */
const fallback = Platform.OS === 'web' ? ', system-ui, sans-serif' : '';
const font = { reading: `Nunito_600SemiBold${fallback}`, heading: `Nunito_800ExtraBold${fallback}` };

export const type = {
  display: { fontFamily: font.heading, fontSize: 36, lineHeight: 44 },
  title: { fontFamily: font.heading, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: font.heading, fontSize: 20, lineHeight: 26 },
  scripture: { fontFamily: font.reading, fontSize: 21, lineHeight: 34 },
  body: { fontFamily: font.reading, fontSize: 18, lineHeight: 26 },
  label: { fontFamily: font.heading, fontSize: 18, lineHeight: 24 },
  detail: { fontFamily: font.reading, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: font.heading, fontSize: 13, lineHeight: 16 },
  tag: { fontFamily: font.heading, fontSize: 15, lineHeight: 20 },
};

export type TypeStyle = (typeof type)['body'];

/** Nunito has no Arabic or Devanagari, and what stands in for it would have no bold. Their marks need taller lines too. */
export const inOtherScripts = ({ fontFamily, fontSize }: TypeStyle) =>
  ({
    fontWeight: fontFamily === font.heading ? '700' : '400',
    fontSize,
    lineHeight: Math.round(1.5 * fontSize),
  }) as const;
