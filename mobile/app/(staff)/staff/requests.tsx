export { RequestsScreen as default } from '@/features/booking/screens/RequestsScreen';
