export { NotFoundView as default } from '@/components/ui/NotFoundView';
