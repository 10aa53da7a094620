export { default as MapEngine } from './leaflet/LeafletMap';
