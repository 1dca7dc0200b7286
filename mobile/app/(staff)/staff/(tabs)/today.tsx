export { TodayScreen as default } from '@/features/checkin/screens/TodayScreen';
