export { SignDocumentsScreen as default } from '@/features/documents/screens/SignDocumentsScreen';
