export { NewBillScreen as default } from '@/features/billing/screens/NewBillScreen';
