export { DocumentTemplatesScreen as default } from '@/features/documents/screens/DocumentTemplatesScreen';
