import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Vet Practice',
  slug: 'vetpractice',
  scheme: 'vetpractice',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  web: { bundler: 'metro', output: 'single' },
  plugins: ['expo-router'],
};

export default config;
