export { SweepScreen as default } from '@/components/sweep/SweepScreen';
