export { EditMedicationScreen as default } from '@/features/records/screens/MedicationScreens';
