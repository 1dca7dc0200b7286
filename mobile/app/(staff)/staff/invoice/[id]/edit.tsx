export { EditBillScreen as default } from '@/features/billing/screens/EditBillScreen';
