export { FinancesScreen as default } from '@/features/billing/screens/FinancesScreen';
