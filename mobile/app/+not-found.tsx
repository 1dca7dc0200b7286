export { UnknownPageScreen as default } from '@/features/auth/screens/UnknownPageScreen';
