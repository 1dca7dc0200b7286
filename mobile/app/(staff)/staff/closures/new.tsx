export { NewClosureScreen as default } from '@/features/booking/screens/NewClosureScreen';
