export { EditHoursScreen as default } from '@/features/booking/screens/HoursFormScreens';
