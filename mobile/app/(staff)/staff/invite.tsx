export { InviteOwnerScreen as default } from '@/features/auth/screens/InviteOwnerScreen';
