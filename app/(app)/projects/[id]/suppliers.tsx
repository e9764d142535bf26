export { SuppliersScreen as default } from '@/components/job/SuppliersScreen';
