export { AppointmentsScreen as default } from '@/features/booking/screens/AppointmentsScreen';
