export { VaccinateScreen as default } from '@/features/vaccinations/screens/VaccinateScreen';
