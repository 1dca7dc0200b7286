import * as LocalAuthentication from 'expo-local-authentication';

export const deviceUnlock = {
  /** False in a browser, which can't ask. */
  supported: true,
  /** Whether the phone has a fingerprint, a face or a passcode to ask for. */
  isSetUp: async (): Promise<boolean> =>
    (await LocalAuthentication.getEnrolledLevelAsync()) !== LocalAuthentication.SecurityLevel.NONE,
  /** The passcode is allowed too, so a wet finger locks nobody out in an emergency. */
  ask: async (promptMessage: string): Promise<boolean> =>
    (await LocalAuthentication.authenticateAsync({ promptMessage })).success,
};
