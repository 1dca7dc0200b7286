export { HoursScreen as default } from '@/features/booking/screens/HoursScreen';
