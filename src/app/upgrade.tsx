export { UpgradeScreen as default } from '@/components/settings/UpgradeScreen';
