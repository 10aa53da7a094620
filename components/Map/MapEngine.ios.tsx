export { NativeMap as MapEngine } from './native/NativeMap';
