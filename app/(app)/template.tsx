export { TemplateFormScreen as default } from '@/components/screens/TemplateFormScreen';
