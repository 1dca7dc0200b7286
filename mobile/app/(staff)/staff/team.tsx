export { TeamScreen as default } from '@/features/practice/screens/TeamScreen';
