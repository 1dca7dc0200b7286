export { DisplayScreen as default } from '@/features/checkin/screens/DisplayScreen';
