export { NewPetScreen as default } from '@/features/pets/screens/PetFormScreens';
