export { DetailsDialog as default } from '@/components/projects/DetailsDialog';
