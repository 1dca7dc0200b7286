export { NewMedicationScreen as default } from '@/features/records/screens/MedicationScreens';
