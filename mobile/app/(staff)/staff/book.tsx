export { PhoneBookingScreen as default } from '@/features/booking/screens/PhoneBookingScreen';
