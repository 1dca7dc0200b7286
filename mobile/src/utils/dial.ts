import { Linking } from 'react-native';

export function dial(phone: string): void {
  // "+49 (0)30" is dialled without its zero. A device that can't call has nothing to open.
  const number = phone.replace(/(?<=\d\s*)\(0\)/, '').replace(/[^+\d]/g, '');
  void Promise.allSettled([Linking.openURL(`tel:${number}`)]);
}
