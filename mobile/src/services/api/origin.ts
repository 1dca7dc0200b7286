/** The server's address, fixed when the phone app is built. */
export function serverOrigin(): string {
  const address = process.env.EXPO_PUBLIC_API_URL;
  if (!address) throw new Error('Set EXPO_PUBLIC_API_URL to the server and build the app again');
  return address.replace(/\/+$/, '');
}
