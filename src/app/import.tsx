export { ImportScreen as default } from '@/components/maps/ImportScreen';
