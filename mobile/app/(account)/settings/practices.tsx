export { LinkedPracticesScreen as default } from '@/features/settings/screens/LinkedPracticesScreen';
