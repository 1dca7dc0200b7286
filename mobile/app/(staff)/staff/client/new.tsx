export { NewClientScreen as default } from '@/features/pets/screens/ClientFormScreens';
