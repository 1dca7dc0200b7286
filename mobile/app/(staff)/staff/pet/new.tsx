export { NewPatientScreen as default } from '@/features/pets/screens/PetFormScreens';
