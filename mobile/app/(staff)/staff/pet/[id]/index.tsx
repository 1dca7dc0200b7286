export { PatientScreen as default } from '@/features/pets/screens/PatientScreen';
