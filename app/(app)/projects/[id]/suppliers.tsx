export { SuppliersScreen as default } from '@/components/order/SuppliersScreen';
