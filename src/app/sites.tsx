export { SitesScreen as default } from '@/components/site/SitesScreen';
