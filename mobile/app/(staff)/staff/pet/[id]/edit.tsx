export { EditPetScreen as default } from '@/features/pets/screens/PetFormScreens';
