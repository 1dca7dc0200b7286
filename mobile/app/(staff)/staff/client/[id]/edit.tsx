export { EditClientScreen as default } from '@/features/pets/screens/ClientFormScreens';
