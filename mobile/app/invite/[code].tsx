export { InvitationScreen as default } from '@/features/auth/screens/InvitationScreen';
