export { SymbolFormScreen as default } from '@/components/screens/SymbolFormScreen';
