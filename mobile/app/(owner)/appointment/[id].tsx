export { AppointmentScreen as default } from '@/features/booking/screens/AppointmentScreen';
