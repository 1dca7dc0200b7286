export { SingleSlotScreen as default } from '@/features/booking/screens/SingleSlotScreen';
