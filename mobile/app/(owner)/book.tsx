export { BookScreen as default } from '@/features/booking/screens/BookScreen';
