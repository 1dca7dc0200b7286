export { WaitingScreen as default } from '@/features/checkin/screens/WaitingScreen';
