export { ShareScreen as default } from '@/components/share/ShareScreen';
