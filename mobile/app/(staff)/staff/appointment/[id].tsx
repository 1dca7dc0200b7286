export { StaffAppointmentScreen as default } from '@/features/booking/screens/StaffAppointmentScreen';
