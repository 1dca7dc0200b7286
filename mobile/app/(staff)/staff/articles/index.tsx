export { StaffArticlesScreen as default } from '@/features/knowledge/screens/StaffArticlesScreen';
