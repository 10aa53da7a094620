export { NoteFormScreen as default } from '@/components/screens/NoteFormScreen';
