export { CompletedWorkScreen as default } from '@/components/screens/CompletedWorkScreen';
