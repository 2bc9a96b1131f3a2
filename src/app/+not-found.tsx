export { GoneScreen as default } from '@/components/GoneScreen';
