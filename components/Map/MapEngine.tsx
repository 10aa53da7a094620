export { LeafletView as MapEngine } from './leaflet/LeafletView';
