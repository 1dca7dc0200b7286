export { HomeTabScreen as default } from '@/features/home/screens/HomeTabScreen';
