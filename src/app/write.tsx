export { WriteScreen as default } from '@/components/write/WriteScreen';
