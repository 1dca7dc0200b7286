export { DocumentTemplateScreen as default } from '@/features/documents/screens/DocumentTemplateScreen';
