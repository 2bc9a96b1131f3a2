export { CustomModelsScreen as default } from '@/components/settings/CustomModelsScreen';
