export { PatientsScreen as default } from '@/features/pets/screens/PatientsScreen';
