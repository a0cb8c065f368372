import { View } from 'react-native';
import Code from 'react-native-qrcode-svg';
import { qrColors, radius, space } from './tokens';

export function QrCode({ value, label }: { value: string; label: string }) {
  const frame = { alignSelf: 'center', padding: space.xl, borderRadius: radius.stone } as const;
  return (
    <View accessible role="img" aria-label={label} style={[frame, { backgroundColor: qrColors.light }]}>
      <Code value={value} size={220} color={qrColors.dark} backgroundColor={qrColors.light} />
    </View>
  );
}
