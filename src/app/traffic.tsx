export { TrafficRoute as default } from '@/components/traffic/TrafficRoute';
