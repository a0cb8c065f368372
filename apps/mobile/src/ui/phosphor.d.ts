import 'react-native-svg';

// Phosphor's single icons ship as source, which passes this web-only property.
declare module 'react-native-svg' {
  interface SvgProps {
    className?: string;
  }
}
