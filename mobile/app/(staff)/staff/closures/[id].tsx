export { ClosureScreen as default } from '@/features/booking/screens/ClosureScreen';
