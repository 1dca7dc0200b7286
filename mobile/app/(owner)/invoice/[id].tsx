export { BillScreen as default } from '@/features/billing/screens/BillScreen';
