export { ClientScreen as default } from '@/features/pets/screens/ClientScreen';
