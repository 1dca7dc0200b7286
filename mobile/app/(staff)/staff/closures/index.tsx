export { ClosuresScreen as default } from '@/features/booking/screens/ClosuresScreen';
