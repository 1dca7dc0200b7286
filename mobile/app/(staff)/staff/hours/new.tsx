export { NewHoursScreen as default } from '@/features/booking/screens/HoursFormScreens';
