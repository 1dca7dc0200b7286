export { OwnPetScreen as default } from '@/features/pets/screens/OwnPetScreen';
