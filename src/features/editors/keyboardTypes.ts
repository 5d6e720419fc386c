import { type KeyboardTypeOptions, Platform } from 'react-native';

export const KEYBOARD_TYPES = {
  // In a Dutch locale its only separator is a comma, which the parser reads as a dot.
  ipv4: 'decimal-pad',
  // A decimal pad has no slash.
  ipv4WithPrefix: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'phone-pad',
  host: 'url',
  port: 'number-pad',
} satisfies Record<string, KeyboardTypeOptions>;
